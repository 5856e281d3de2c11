import { WHOLE_FORM } from "@fieldwork/core/form/publish-check";
import { counted } from "@fieldwork/core/wording";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Banner } from "../../../ui/banner";
import { Button } from "../../../ui/button";
import { Sheet } from "../../../ui/sheet";
import { Text } from "../../../ui/text";
import { space } from "../../../ui/tokens";
import { quoted } from "../edit/describe";
import type { Editor, EditorState } from "../edit/editor";
import { openField } from "./open-field";

type Props = {
  editor: Editor;
  state: EditorState;
  problems: Map<string, string>;
  /** Why the last request failed. */
  error: string | undefined;
};

/** The one thing that most needs the designer's attention. */
export function Notices({ editor, state, problems, error }: Props): ReactNode {
  if (state.clashes)
    return (
      <MergeSheet clashes={state.clashes} onClose={editor.acknowledgeMerge} />
    );

  const failure = state.storeError ?? problems.get(WHOLE_FORM) ?? error;
  const faulty = state.draft.fields.find(({ key }) => problems.has(key));
  if (!failure && !faulty) return null;
  return (
    <View style={styles.notice}>
      <Banner
        tone="stop"
        message={
          failure ?? `Fix ${counted(problems.size, "field")} before publishing.`
        }
      >
        {faulty && !failure && (
          <Button
            kind="danger"
            label={`Fix ${quoted(faulty)}`}
            onPress={() => openField(editor, faulty.key)}
          />
        )}
      </Banner>
    </View>
  );
}

function MergeSheet({
  clashes,
  onClose,
}: {
  clashes: string[];
  onClose: () => void;
}): ReactNode {
  return (
    <Sheet
      title="Someone else changed this template"
      onClose={onClose}
      footer={<Button label="Look it over" onPress={onClose} />}
    >
      <Text>
        Their changes are now combined with yours, on this phone. Look the form
        over, then save or publish again.
      </Text>
      {clashes.map((clash, index) => (
        <Banner key={index} tone="caution" message={clash} />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.l, paddingBottom: space.xs },
});
