import {
  readNumber,
  writeNumber,
  type TypedNumber,
} from "@fieldwork/core/form/typed-number";
import { useState, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useDevice } from "../../../runtime-context";
import { TextField } from "../../../ui/text-field";
import { space } from "../../../ui/tokens";
import { useAskBeforeLeaving } from "../../../ui/unsaved";
import { useAfterPause } from "../../../ui/use-after-pause";

type Props = {
  label: string;
  hint?: string;
  whole?: boolean;
  value: number | undefined;
  onChange: (value: number | undefined) => void;
};

export function NumberSetting({
  label,
  hint,
  whole,
  value,
  onChange,
}: Props): ReactNode {
  const { decimalMark } = useDevice().locale;
  const [typed, setTyped] = useState(
    value === undefined ? "" : writeNumber(value, decimalMark),
  );

  function read(text: string): TypedNumber {
    const number = readNumber(text, decimalMark);
    const isFraction = number.ok && !Number.isInteger(number.value ?? 0);
    return whole && isFraction
      ? { ok: false, message: "Enter a whole number." }
      : number;
  }

  function change(text: string): void {
    setTyped(text);
    const number = read(text);
    // Not the last number that could be read: that would be only the start of what was meant.
    onChange(number.ok ? number.value : undefined);
  }

  const settled = read(useAfterPause(typed));
  useAskBeforeLeaving(!read(typed).ok);
  return (
    <TextField
      label={label}
      hint={hint}
      keyboardType={Platform.select({
        ios: "numbers-and-punctuation",
        default: "numeric",
      })}
      value={typed}
      onChangeText={change}
      error={settled.ok ? undefined : settled.message}
    />
  );
}

type Range = { min?: number; max?: number };

type RangeProps = {
  labels: [string, string];
  whole?: boolean;
  range: Range | undefined;
  onChange: (range: Range) => void;
};

export function RangeSetting({
  labels,
  whole,
  range: { min, max } = {},
  onChange,
}: RangeProps): ReactNode {
  return (
    <View style={styles.range}>
      <View style={styles.end}>
        <NumberSetting
          label={labels[0]}
          whole={whole}
          value={min}
          onChange={(next) => onChange({ min: next, max })}
        />
      </View>
      <View style={styles.end}>
        <NumberSetting
          label={labels[1]}
          whole={whole}
          value={max}
          onChange={(next) => onChange({ min, max: next })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  range: { flexDirection: "row", gap: space.m },
  end: { flex: 1 },
});
