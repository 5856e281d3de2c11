import { dotted } from "@fieldwork/core/wording";
import type { ReactNode } from "react";
import { ReturnComment } from "../../ui/return-comment";
import { Tag } from "../../ui/tag";
import { useFormat } from "../../ui/use-format";
import { dayText } from "../tasks/due-text";
import { isReopened, lookOf, stampsOf, type ShownAction } from "./action-look";

type Props = {
  action: ShownAction;
  today: string;
  withOwner?: boolean;
  onPress: (() => void) | undefined;
};

export function ActionTag({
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
        dotted(withOwner && action.owner_name, action.site_name),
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
