import type {
  EntryState,
  PageState,
  RepeatState,
} from "@fieldwork/core/form/fill/page-state";
import type { ReactNode } from "react";
import { Button } from "../../../ui/button";
import { List } from "../../../ui/list";
import { Text } from "../../../ui/text";
import { useFilling } from "../filling-context";
import { outlineOf } from "./entry-outline";
import { ProgressTag } from "./progress-tag";
import { StepHeading } from "./step-heading";
import { addEntry, startOf } from "./steps";
import type { Walk } from "./use-walk";

type Props = {
  page: PageState;
  repeat: RepeatState;
  walk: Walk;
  preface: ReactNode;
};

export function EntryList({ page, repeat, walk, preface }: Props): ReactNode {
  const { session } = useFilling();

  function row(entry: EntryState, index: number): ReactNode {
    const { gist, progress } = outlineOf(session, entry);
    return (
      <ProgressTag
        title={`Entry ${index + 1}`}
        details={[gist]}
        progress={progress}
        onPress={() => walk.goTo(startOf(session, page.index, index))}
      />
    );
  }

  return (
    <List
      items={repeat.entries}
      keyOf={({ id }) => String(id)}
      render={row}
      header={
        <>
          {preface}
          <StepHeading page={page} walk={walk} />
          {repeat.canAdd && (
            <Button
              kind="secondary"
              icon="plus"
              label="Add entry"
              onPress={() => walk.goTo(addEntry(session, page))}
            />
          )}
        </>
      }
      empty={
        <Text muted>No entries yet. Add one for each thing to record.</Text>
      }
    />
  );
}
