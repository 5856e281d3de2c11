import { dateIn } from "@fieldwork/core/calendar";
import { router } from "expo-router";
import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { List } from "../../ui/list";
import { Heading } from "../../ui/panel";
import { MAX_CHOICES_AT_A_GLANCE } from "../../ui/picker-sheet";
import { NoMatches, SearchBox } from "../../ui/search-box";
import { useNow } from "../../ui/use-now";
import { CompletionTag } from "../actions/completion-tag";
import { ActionTag } from "../actions/action-tag";
import { TaskTag } from "../tasks/task-tag";
import { DraftTag } from "./draft-tag";
import { FormTag } from "./form-tag";
import { homeRows, searchSections, type HomeRow } from "./home-rows";
import { homeSections, type Work } from "./home-sections";
import { ReturnedTag } from "./returned-tag";
import { useCorrect } from "./use-correct";
import { useDiscardDraft } from "./use-discard-draft";

type Props = {
  work: Work;
  /** Forms that are started from this list name this site. */
  siteId?: string;
  header: ReactNode;
  empty?: ReactElement;
};

export function WorkList({ work, siteId, header, empty }: Props): ReactNode {
  const { organization, sync } = useSession();
  const zone = organization.time_zone;
  const now = useNow();
  const correcting = useCorrect();
  const discarding = useDiscardDraft();
  const [typed, setTyped] = useState("");
  const [unfolded, setUnfolded] = useState<string[]>([]);

  const sections = useMemo(
    () => homeSections(work, now, zone),
    [work, now, zone],
  );
  const search = useMemo(() => searchSections(sections), [sections]);
  const count = sections.flatMap(({ entries }) => entries).length;

  function render(row: HomeRow): ReactNode {
    switch (row.kind) {
      case "heading":
        return <Heading>{row.id}</Heading>;
      case "fold":
        return row.hidden > 0 ? (
          <Button
            kind="plain"
            icon="chevron-down"
            label={`Show ${row.hidden} more`}
            onPress={() => setUnfolded([...unfolded, row.id])}
          />
        ) : (
          <Button
            kind="plain"
            icon="chevron-up"
            label="Show fewer"
            onPress={() => setUnfolded(unfolded.filter((id) => id !== row.id))}
          />
        );
      case "task":
        return <TaskTag task={row.task} now={now} />;
      case "action":
        return (
          <ActionTag
            action={row.action}
            today={dateIn(now, zone)}
            onPress={() => router.navigate(`/actions/${row.id}`)}
          />
        );
      case "completion":
        return <CompletionTag draft={row.draft} />;
      case "returned":
        return (
          <ReturnedTag
            submission={row.submission}
            onPress={() => correcting.run(row.id)}
          />
        );
      case "draft":
        return (
          <DraftTag
            draft={row.draft}
            onDiscard={() => discarding.run(row.draft)}
          />
        );
      case "form":
        return <FormTag template={row.template} siteId={siteId} />;
    }
  }

  return (
    <List
      items={homeRows(search(typed), unfolded)}
      keyOf={(row) => `${row.kind} ${row.id}`}
      kindOf={(row) => row.kind}
      render={render}
      header={
        <>
          <Banner tone="stop" message={correcting.error ?? discarding.error} />
          {header}
          {(count > MAX_CHOICES_AT_A_GLANCE || typed !== "") && (
            <SearchBox
              label="Search tasks and forms"
              value={typed}
              onChange={setTyped}
            />
          )}
        </>
      }
      empty={count > 0 ? <NoMatches /> : empty}
      onRefresh={sync.pull}
    />
  );
}
