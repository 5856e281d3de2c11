import type { RaisedAction, Remark } from "@fieldwork/core/form/remarks";
import { capitalized } from "@fieldwork/core/wording";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useColleagues } from "../../../store/use-colleagues";
import { Text } from "../../../ui/text";
import { themedStyles } from "../../../ui/theme";
import { border, space } from "../../../ui/tokens";
import { useFormat } from "../../../ui/use-format";
import { Files } from "./files";

type Props = { label: string; remark: Remark };

/** The note, photos and corrective action that were added to an answer. */
export function RemarkValue({ label, remark }: Props): ReactNode {
  const styles = useStyles();
  const { note, photos = [], action } = remark;
  return (
    <View style={styles.remark}>
      {note ? <Text selectable>{note}</Text> : null}
      <Files label={label} kind="photo" ids={photos} />
      {action && <Action action={action} />}
    </View>
  );
}

function Action({ action }: { action: RaisedAction }): ReactNode {
  const format = useFormat();
  const owner = useColleagues().find(({ id }) => id === action.owner_id);
  const terms = `${capitalized(action.priority)} priority · due ${format.calendarDate(action.due_on)}`;
  return (
    <View accessible>
      <Text variant="label">{`Action: ${action.title}`}</Text>
      <Text variant="detail" muted>
        {owner ? `${owner.display_name} · ${terms}` : terms}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  remark: {
    gap: space.s,
    marginTop: space.xs,
    paddingLeft: space.m,
    borderLeftColor: colors.line,
    borderLeftWidth: border.thick,
  },
}));
