import { rangeText } from "@fieldwork/core/form/range-text";
import { readNumber, writeNumber } from "@fieldwork/core/form/typed-number";
import { MAX_NAME_CHARACTERS } from "@fieldwork/core/limits";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useDevice } from "../../../runtime-context";
import { FieldFrame } from "../../../ui/field-frame";
import { IconButton } from "../../../ui/icon-button";
import { Row } from "../../../ui/row";
import { Text } from "../../../ui/text";
import { TextBox, TextField } from "../../../ui/text-field";
import { useAfterPause } from "../../../ui/use-after-pause";
import { useFilling } from "../filling-context";
import type { InputProps } from "./input-props";

/** A new error waits for a pause in typing. One that is put right goes at once. */
function useErrorAfterPause(
  error: string | undefined,
  text: string,
): string | undefined {
  const atLastPause = useAfterPause(error, text);
  return error && atLastPause;
}

export function TextInput({
  state,
  words,
  onAnswer,
  onLeave,
}: InputProps): ReactNode {
  const { regex, max_len = Infinity } = state.field;
  const text = typeof state.answer === "string" ? state.answer : "";
  const error = useErrorAfterPause(words.error, text);
  // The keyboard's own corrections would fight a pattern, such as a serial number's.
  const isProse = !regex;
  return (
    <TextField
      {...words}
      error={error}
      value={text}
      onChangeText={onAnswer}
      onBlur={onLeave}
      multiline={isProse && max_len > MAX_NAME_CHARACTERS}
      scrollEnabled={false}
      autoCorrect={isProse}
      autoCapitalize={isProse ? "sentences" : "none"}
    />
  );
}

export function NumberInput({
  state,
  words,
  onAnswer,
  onLeave,
}: InputProps): ReactNode {
  const { session } = useFilling();
  const { decimalMark } = useDevice().locale;
  const { field, answer, unreadText = "" } = state;
  // "2," and "2,50" are the same answers as 2 and 2.5, but must stay as typed.
  const [text, setText] = useState(
    typeof answer === "number" ? writeNumber(answer, decimalMark) : unreadText,
  );
  const error = useErrorAfterPause(words.error, text);
  const acceptable = rangeText(field.acceptable, (end) =>
    writeNumber(end, decimalMark),
  );

  function change(typed: string): void {
    setText(typed);
    const read = readNumber(typed, decimalMark);
    if (read.ok) onAnswer(read.value);
    else session.setUnread(state.path, { text: typed, message: read.message });
  }

  return (
    <FieldFrame {...words} error={error}>
      <Row>
        <TextBox
          label={words.label}
          invalid={Boolean(error)}
          inputMode={field.integer ? "numeric" : "decimal"}
          value={text}
          onChangeText={change}
          onBlur={onLeave}
          style={styles.box}
        />
        {/* The iPhone's number pads have no minus sign. */}
        {(field.min ?? -1) < 0 && (
          <IconButton
            icon="plus-minus-variant"
            label={`Change sign: ${words.label}`}
            onPress={() =>
              change(text.startsWith("-") ? text.slice(1) : `-${text}`)
            }
          />
        )}
      </Row>
      {acceptable ? (
        <Text variant="detail" muted>{`Acceptable: ${acceptable}`}</Text>
      ) : null}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ box: { flex: 1, minWidth: 0 } });
