import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { TextBox } from "../../ui/text-field";
import { space } from "../../ui/tokens";

type Props = {
  label: string;
  value: string;
  onChange: (typed: string) => void;
};

/** Stands above a list, so that it is in reach however far that has scrolled. */
export function SearchBar({ label, value, onChange }: Props): ReactNode {
  return (
    <TextBox
      label={label}
      placeholder={label}
      autoCorrect={false}
      clearButtonMode="always"
      returnKeyType="search"
      value={value}
      onChangeText={onChange}
      style={styles.bar}
    />
  );
}

const styles = StyleSheet.create({
  bar: { margin: space.l, marginBottom: space.xs },
});
