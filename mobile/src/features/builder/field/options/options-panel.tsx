import { countOptions, type PublishedKey } from "@fieldwork/core/api/templates";
import { MAX_OPTIONS } from "@fieldwork/core/limits";
import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../../ui/button";
import { FieldError, FieldFrame } from "../../../../ui/field-frame";
import { Panel } from "../../../../ui/panel";
import { TextBox } from "../../../../ui/text-field";
import { space } from "../../../../ui/tokens";
import { columnsOf } from "../../edit/choice-filter";
import { addOptions, newLabels } from "../../edit/options";
import { pastedLines } from "../../edit/pasted-lines";
import { PasteSheet } from "../../paste-sheet";
import type { SettingsProps } from "../settings-props";
import { OptionRow } from "./option-row";
import { OptionSheet } from "./option-sheet";

/** A longer list has a screen of its own, which draws only what is in view. */
const MAX_OPTIONS_SHOWN = 12;

export function OptionsPanel({
  published,
  ...settings
}: SettingsProps & { published: PublishedKey | undefined }): ReactNode {
  const { field, fields, changeOptions } = settings;
  const { options = [] } = field;
  const { id } = useLocalSearchParams<{ id: string }>();
  const [typed, setTyped] = useState("");
  const [pasting, setPasting] = useState(false);
  const [openValue, setOpenValue] = useState<string>();
  const [error, setError] = useState<string>();
  const columns = columnsOf(field, fields);
  const hasTyped = typed.trim() !== "";

  function add(labels: string[]): void {
    changeOptions((now) => addOptions(now, labels, published?.values ?? []));
  }

  function addTyped(): void {
    if (!hasTyped) return;
    const labels = newLabels(
      options,
      typed.trim().includes("\n") ? pastedLines(typed) : [typed.trim()],
    );
    if (labels.length > 0) add(labels);
    else setError("The list has that option already.");
    setTyped("");
  }

  // People type the last option and go straight to Done.
  const addOnLeaving = useEffectEvent(addTyped);
  useEffect(() => () => addOnLeaving(), []);

  function showAll(): void {
    router.push({
      pathname: "/templates/[id]/options",
      params: { id, field: field.key },
    });
  }

  return (
    <Panel>
      <FieldFrame
        label="Options"
        hint="Tap one to score it or make it a finding."
      >
        {options.slice(0, MAX_OPTIONS_SHOWN).map((option, index) => (
          <OptionRow
            key={index}
            option={option}
            columns={columns}
            onPress={() => setOpenValue(option.value)}
          />
        ))}
        {options.length > MAX_OPTIONS_SHOWN && (
          <Button
            kind="secondary"
            label={`All ${options.length} options`}
            onPress={showAll}
          />
        )}
        <View style={styles.adding}>
          <TextBox
            label="New option"
            placeholder="New option"
            // So that a pasted list keeps its lines. Return still adds the option.
            multiline
            submitBehavior="submit"
            returnKeyType="next"
            value={typed}
            onChangeText={(text) => {
              setTyped(text);
              setError(undefined);
            }}
            onSubmitEditing={addTyped}
            style={styles.box}
          />
          <Button
            kind="secondary"
            label="Add"
            spokenLabel="Add option"
            disabled={!hasTyped}
            onPress={addTyped}
          />
        </View>
        {error ? <FieldError message={error} /> : null}
        <Button
          kind="plain"
          icon="content-paste"
          label="Paste a list"
          onPress={() => setPasting(true)}
        />
      </FieldFrame>
      {pasting && (
        <PasteSheet
          noun="option"
          room={MAX_OPTIONS - countOptions(fields)}
          sift={(labels) => newLabels(options, labels)}
          onAdd={add}
          onClose={() => setPasting(false)}
        />
      )}
      {openValue !== undefined && (
        <OptionSheet
          {...settings}
          value={openValue}
          onClose={() => setOpenValue(undefined)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  adding: { flexDirection: "row", gap: space.s },
  box: { flex: 1 },
});
