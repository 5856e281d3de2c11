import { entriesText } from "@fieldwork/core/form/answer-text";
import type { PageState } from "@fieldwork/core/form/fill/page-state";
import type { ReactNode } from "react";
import { LinkRow } from "../../../ui/link-row";
import { List } from "../../../ui/list";
import { Sheet } from "../../../ui/sheet";
import { useFilling, useSummary } from "../filling-context";
import { ProgressTag } from "./progress-tag";
import { pathsAt, shownParts, startOf, type Step } from "./steps";
import { titleOf } from "./wording";

type Choosing = { current: Step; onChoose: (step: Step) => void };

type Props = Choosing & { pages: PageState[]; onClose: () => void };

export function SectionsSheet({
  pages,
  onClose,
  ...choosing
}: Props): ReactNode {
  return (
    <Sheet title="Sections" scroll={false} onClose={onClose}>
      <List
        items={pages}
        keyOf={({ index }) => String(index)}
        render={(page) => <Section page={page} {...choosing} />}
      />
    </Sheet>
  );
}

function Section({
  page,
  current,
  onChoose,
}: Choosing & { page: PageState }): ReactNode {
  const { session } = useFilling();
  const progress = useSummary().pages[page.index];
  const parts = shownParts(session, { page: page.index });
  if (!progress) return null;

  function partRow(part: number, index: number): ReactNode {
    const step = { page: page.index, part };
    const first = pathsAt(session, step)
      .map(session.field)
      .find(({ visible }) => visible);
    return (
      <LinkRow
        key={part}
        icon="subdirectory-arrow-right"
        label={`Part ${index + 1}`}
        detail={`From “${first?.label}”`}
        onPress={() => onChoose(step)}
      />
    );
  }

  return (
    <>
      <ProgressTag
        title={titleOf(page)}
        details={[
          page.index === current.page ? "You are here" : undefined,
          page.repeat && entriesText(page.repeat.entries.length),
        ]}
        progress={progress}
        onPress={() => onChoose(startOf(session, page.index))}
      />
      {parts.length > 1 && parts.map(partRow)}
    </>
  );
}
