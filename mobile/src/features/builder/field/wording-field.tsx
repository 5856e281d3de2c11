import { MAX_LABEL_CHARACTERS } from "@fieldwork/core/limits";
import type { ReactNode } from "react";
import type { TextInputProps } from "react-native";
import type { FieldWords } from "../../../ui/field-frame";
import { TextField } from "../../../ui/text-field";

type Props = FieldWords &
  Omit<TextInputProps, "onChange"> & {
    /** An emptied box gives undefined, which takes the property off the field. */
    onChange: (text: string | undefined) => void;
  };

/** Keeps the keyboard from rewriting a formula or a pattern. */
export const AS_CODE = {
  autoCapitalize: "none",
  autoCorrect: false,
  spellCheck: false,
} as const;

/** One text of a field. It wraps, so that all of a long one can be read. */
export function WordingField({
  value = "",
  onChange,
  ...props
}: Props): ReactNode {
  return (
    <TextField
      multiline
      submitBehavior="blurAndSubmit"
      returnKeyType="done"
      maxLength={MAX_LABEL_CHARACTERS}
      {...props}
      value={value}
      onChangeText={(text) => onChange(text || undefined)}
    />
  );
}
