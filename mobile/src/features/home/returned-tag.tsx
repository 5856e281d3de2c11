import type { ReactNode } from "react";
import type { OwnSubmissionSummary } from "../../store/submissions";
import { ReturnComment } from "../../ui/return-comment";
import { Tag } from "../../ui/tag";
import { useFormat } from "../../ui/use-format";
import { TASK_LOOKS } from "../tasks/task-look";

type Props = { submission: OwnSubmissionSummary; onPress: () => void };

export function ReturnedTag({ submission, onPress }: Props): ReactNode {
  const format = useFormat();
  const look = TASK_LOOKS.returned;
  return (
    <Tag
      title={submission.templateName}
      details={[`Sent ${format.moment(submission.submittedAt)}`]}
      stamps={[look]}
      icon={look.icon}
      tone={look.tone}
      onPress={onPress}
    >
      <ReturnComment comment={submission.reviewComment} />
    </Tag>
  );
}
