import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./text";
import { themedStyles } from "./theme";
import { border, radius, space } from "./tokens";

export function Panel({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().panel}>{children}</View>;
}

/** Names the tags or panels below it. */
export function Heading({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" variant="stamp" muted style={useStyles().heading}>
      {children}
    </Text>
  );
}

/** A named value, to be read. */
export function Fact({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactNode {
  return (
    <View accessible>
      <Text variant="detail" muted>
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </View>
  );
}

/** Values by their names, in two columns. Empty ones are left out. */
export function FactGrid({
  facts,
}: {
  facts: Record<string, string | null>;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.facts}>
      {Object.entries(facts).map(([label, value]) =>
        value ? (
          <View key={label} style={styles.fact}>
            <Fact label={label} value={value} />
          </View>
        ) : null,
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: {
    gap: space.l,
    padding: space.l,
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderWidth: border.thin,
    borderRadius: radius.plate,
  },
  heading: { marginTop: space.s },
  facts: { flexDirection: "row", flexWrap: "wrap", rowGap: space.m },
  fact: { width: "50%", paddingRight: space.s },
}));
