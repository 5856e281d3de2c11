import type { PageState } from "@fieldwork/core/form/fill/page-state";
import type { ReactNode } from "react";
import { List } from "../../../ui/list";
import { Sheet } from "../../../ui/sheet";
import { useSummary } from "../filling-context";
import { ProgressTag } from "./progress-tag";
import { titleOf } from "./wording";

type Props = {
  pages: PageState[];
  current: number;
  onChoose: (page: number) => void;
  onClose: () => void;
};

export function SectionsSheet({
  pages,
  current,
  onChoose,
  onClose,
}: Props): ReactNode {
  const summary = useSummary();

  function row(page: PageState): ReactNode {
    const progress = summary.pages[page.index];
    if (!progress) return null;
    return (
      <ProgressTag
        title={titleOf(page)}
        detail={page.index === current ? "You are here" : undefined}
        progress={progress}
        onPress={() => onChoose(page.index)}
      />
    );
  }

  return (
    <Sheet title="Sections" scroll={false} onClose={onClose}>
      <List items={pages} keyOf={({ index }) => String(index)} render={row} />
    </Sheet>
  );
}
