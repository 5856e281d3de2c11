import type { ReactNode } from "react";
import { Tag } from "../../ui/tag";
import { useFormat } from "../../ui/use-format";
import { dayText } from "../tasks/due-text";
import { ReturnComment } from "../tasks/return-comment";
import { isReopened, lookOf, stampsOf, type ShownAction } from "./action-look";

type Props = {
  action: ShownAction;
  today: string;
  withOwner?: boolean;
  onPress: (() => void) | undefined;
};

export function CorrectiveActionTag({
  action,
  today,
  withOwner,
  onPress,
}: Props): ReactNode {
  const format = useFormat();
  return (
    <Tag
      title={action.title}
      details={[
        [withOwner && action.owner_name, action.site_name]
          .filter(Boolean)
          .join(" · "),
        `Due ${dayText(action.due_on, today, format)}`,
      ]}
      stamps={stampsOf(action, today)}
      {...lookOf(action, today)}
      onPress={onPress}
    >
      {isReopened(action) && (
        <ReturnComment comment={action.reopen_comment ?? null} />
      )}
    </Tag>
  );
}
