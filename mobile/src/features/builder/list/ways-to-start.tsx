import { router } from "expo-router";
import type { ReactNode } from "react";
import { LinkRow, type LinkRowProps } from "../../../ui/link-row";

type Props = { onBlank: () => void; onLeave?: () => void };

/** Offered in the empty state, and by New template. */
export function WaysToStart({ onBlank, onLeave }: Props): ReactNode {
  const ways: LinkRowProps[] = [
    {
      icon: "file-outline",
      label: "Blank form",
      detail: "Add your own fields, or paste a list of checks",
      onPress: onBlank,
    },
    {
      icon: "bookshelf",
      label: "Starter library",
      detail: "Scaffolds, forklifts, incidents and more, to adapt",
      onPress: () => router.push("/templates/starters"),
    },
    {
      icon: "file-import-outline",
      label: "Import a spreadsheet",
      detail: "An XLSForm, or a checklist in Excel or CSV",
      onPress: () => router.push("/templates/import"),
    },
  ];
  return ways.map((way) => (
    <LinkRow
      key={way.label}
      {...way}
      onPress={() => {
        onLeave?.();
        way.onPress();
      }}
    />
  ));
}
