import type { Values } from "@fieldwork/core/form/answer";
import { compileForm } from "@fieldwork/core/form/compile";
import type { FieldDef } from "@fieldwork/core/form/field";
import {
  readSubmission,
  type AnswerRow,
} from "@fieldwork/core/form/read-submission";
import type { Remarks } from "@fieldwork/core/form/remarks";
import { scoreText } from "@fieldwork/core/form/scoring";
import { useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "../../../ui/icon-button";
import { List } from "../../../ui/list";
import { Heading, Panel } from "../../../ui/panel";
import { Stamp } from "../../../ui/stamp";
import { Text } from "../../../ui/text";
import { themedStyles } from "../../../ui/theme";
import { border, space } from "../../../ui/tokens";
import type { MediaItem } from "../../media/media-item";
import { answerBlocks, type AnswerBlock } from "./answer-blocks";
import { AnswerValue } from "./answer-value";
import { FilesProvider } from "./files";
import { RemarkValue } from "./remark-value";

type OnRaise = (row: AnswerRow) => void;

type Props = {
  fields: FieldDef[];
  values: Values;
  remarks?: Remarks;
  media: MediaItem[];
  header?: ReactNode;
  /** With this, each answer has a button that raises an action. */
  onRaise?: OnRaise;
  onRefresh?: () => Promise<unknown>;
};

/** A submission's answers, to be read. It scrolls by itself and needs no network. */
export function AnswerList({
  fields,
  values,
  remarks,
  media,
  header,
  onRaise,
  onRefresh,
}: Props): ReactNode {
  const form = useMemo(() => compileForm(fields), [fields]);
  const blocks = useMemo(
    () => answerBlocks(readSubmission(form, { values, remarks })),
    [form, values, remarks],
  );
  return (
    <FilesProvider media={media}>
      <List
        items={blocks}
        keyOf={(block) => block.key}
        kindOf={(block) => block.kind}
        render={(block) => <Block block={block} onRaise={onRaise} />}
        header={header}
        empty={<Text muted>No question was answered.</Text>}
        onRefresh={onRefresh}
      />
    </FilesProvider>
  );
}

function Block({
  block,
  onRaise,
}: {
  block: AnswerBlock;
  onRaise?: OnRaise;
}): ReactNode {
  const styles = useStyles();
  if (block.kind === "heading") {
    return (
      <View style={styles.spread}>
        <View style={styles.fill}>
          <Heading>{block.title}</Heading>
        </View>
        {block.score && (
          <Text variant="stamp" muted style={styles.score}>
            {scoreText(block.score)}
          </Text>
        )}
      </View>
    );
  }
  return (
    <Panel>
      {block.title ? (
        <Text role="heading" variant="strong">
          {block.title}
        </Text>
      ) : null}
      <View>
        {block.rows.map((row, index) => (
          <View key={row.path} style={[styles.row, index > 0 && styles.ruled]}>
            <View style={styles.answer}>
              <Answered row={row} />
            </View>
            {onRaise && (
              <IconButton
                icon="wrench-outline"
                label={`Raise action: ${row.label}`}
                muted
                onPress={() => onRaise(row)}
              />
            )}
          </View>
        ))}
      </View>
    </Panel>
  );
}

function Answered({ row }: { row: AnswerRow }): ReactNode {
  const styles = useStyles();
  const { field, label, answer, finding, remark } = row;
  return (
    <>
      <View style={styles.spread}>
        <Text variant="detail" muted style={styles.fill}>
          {label}
        </Text>
        {finding && <Stamp label="Finding" tone="stop" />}
      </View>
      <AnswerValue
        field={field}
        label={label}
        answer={answer}
        text={row.text}
        tone={finding ? "stop" : undefined}
      />
      {remark && <RemarkValue label={label} remark={remark} />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  spread: { flexDirection: "row", alignItems: "center", gap: space.s },
  fill: { flex: 1 },
  score: { marginTop: space.s },
  row: { flexDirection: "row", alignItems: "flex-start" },
  answer: { flex: 1, gap: space.xs },
  ruled: {
    marginTop: space.m,
    paddingTop: space.m,
    borderTopColor: colors.line,
    borderTopWidth: border.thin,
  },
}));
