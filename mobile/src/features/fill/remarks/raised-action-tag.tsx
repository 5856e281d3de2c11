import type { RaisedAction } from "@fieldwork/core/form/remarks";
import type { ReactNode } from "react";
import { useColleagues } from "../../../store/use-colleagues";
import { Tag } from "../../../ui/tag";
import { useFormat } from "../../../ui/use-format";
import { PRIORITY_TONES } from "../../actions/priorities";

export function RaisedActionTag({
  action,
  onPress,
}: {
  action: RaisedAction;
  onPress: () => void;
}): ReactNode {
  const format = useFormat();
  const owner = useColleagues().find(({ id }) => id === action.owner_id);
  const tone = PRIORITY_TONES[action.priority];
  return (
    <Tag
      icon="wrench"
      tone={tone}
      title={action.title}
      details={[
        owner?.display_name,
        `Due ${format.calendarDate(action.due_on)}`,
      ]}
      stamps={[{ tone, label: `${action.priority} priority` }]}
      onPress={onPress}
    />
  );
}
