import { useState, type ReactNode } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { FieldFrame, type FieldWords } from "./field-frame";
import { themedStyles, useColors } from "./theme";
import { border, radius, size, space, typography } from "./tokens";

export function TextField({
  label,
  hint,
  error,
  required,
  accessory,
  ...input
}: FieldWords & TextInputProps): ReactNode {
  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={error}
      required={required}
      accessory={accessory}
    >
      <TextBox label={label} invalid={Boolean(error)} {...input} />
    </FieldFrame>
  );
}

type TextBoxProps = TextInputProps & { label: string; invalid?: boolean };

/** The box alone, for where its purpose is plain to see. `label` is still spoken. */
export function TextBox({
  label,
  invalid,
  style,
  onFocus,
  onBlur,
  ...input
}: TextBoxProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.muted}
      {...input}
      onFocus={(event) => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.box,
        focused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    // No line height: on iOS it pushes a single line off centre.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.ink,
    minHeight: size.target,
    padding: space.m,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: border.thin,
    borderRadius: radius.plate,
  },
  focused: {
    borderColor: colors.action,
    outlineColor: colors.action,
    outlineStyle: "solid",
    outlineWidth: border.thin,
  },
  invalid: { borderColor: colors.stop.ink, outlineColor: colors.stop.ink },
}));
