import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Text } from "./text";
import { TextBox } from "./text-field";
import { space } from "./tokens";

type Props = {
  label: string;
  /** For one that stands above its list instead of in the list's header. */
  pinned?: boolean;
  value: string;
  onChange: (typed: string) => void;
};

export function SearchBox({
  label,
  pinned,
  value,
  onChange,
}: Props): ReactNode {
  return (
    <TextBox
      label={label}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      clearButtonMode="always"
      returnKeyType="search"
      value={value}
      onChangeText={onChange}
      style={pinned && styles.pinned}
    />
  );
}

export function NoMatches(): ReactNode {
  return <Text muted>Nothing matches. Try fewer letters.</Text>;
}

const styles = StyleSheet.create({
  pinned: { margin: space.l, marginBottom: space.xs },
});
