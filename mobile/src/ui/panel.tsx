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
}));
