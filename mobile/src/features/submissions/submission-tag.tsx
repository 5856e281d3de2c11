import type { SubmissionSummary } from "@fieldwork/core/api/submissions";
import { scoreText } from "@fieldwork/core/form/scoring";
import { dotted } from "@fieldwork/core/wording";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Tag } from "../../ui/tag";
import { useFormat } from "../../ui/use-format";
import { resultStamps, STATE_LOOKS, warningStamps } from "./submission-look";

export function SubmissionTag({
  submission,
}: {
  submission: SubmissionSummary;
}): ReactNode {
  const format = useFormat();
  const {
    id,
    template_name,
    author_name,
    site_name,
    filed_at,
    score,
    revision,
  } = submission;
  return (
    <Tag
      title={template_name}
      details={[
        dotted(author_name, site_name),
        dotted(
          format.moment(filed_at),
          score && scoreText(score),
          revision > 1 ? "corrected" : null,
        ),
      ]}
      stamps={[...resultStamps(submission), ...warningStamps(submission)]}
      {...STATE_LOOKS[submission.state]}
      onPress={() => router.navigate(`/submissions/${id}`)}
    />
  );
}
