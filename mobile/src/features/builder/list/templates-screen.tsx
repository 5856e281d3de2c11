import {
  listedTemplate,
  type TemplateState,
} from "@fieldwork/core/api/templates";
import { capitalized } from "@fieldwork/core/wording";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useRemoteList } from "../../../api/use-remote";
import { useStored } from "../../../store/use-stored";
import { Button } from "../../../ui/button";
import { EmptyState } from "../../../ui/empty-state";
import { List } from "../../../ui/list";
import { Loaded } from "../../../ui/loaded";
import { Panel } from "../../../ui/panel";
import { Screen } from "../../../ui/screen";
import { searchOver } from "../../../ui/search";
import { SearchBox } from "../../../ui/search-box";
import { Segments } from "../../../ui/segments";
import { Sheet } from "../../../ui/sheet";
import type { StampProps } from "../../../ui/stamp";
import { Tag, type Band } from "../../../ui/tag";
import { Text } from "../../../ui/text";
import { BLANK_TEMPLATE } from "../edit/editor";
import { listEdits } from "../edit/stored-edits";
import { useStartTemplate } from "../use-start-template";
import { templateRows, type TemplateRow } from "./template-rows";
import { WaysToStart } from "./ways-to-start";

const STATE_LOOKS: Record<TemplateState, Band> = {
  draft: { icon: "pencil", tone: "caution" },
  published: { icon: "clipboard-check", tone: "go" },
  archived: { icon: "archive", tone: "neutral" },
};

const PENDING_STAMPS = {
  unsaved: { label: "Only on this phone", tone: "info" },
  unpublished: { label: "Changes to publish", tone: "caution" },
} satisfies Record<string, StampProps>;

const SHELVES = [
  { value: false, label: "In use" },
  { value: true, label: "Archived" },
];

export function TemplatesScreen(): ReactNode {
  const remote = useRemoteList(["template"], "/templates", listedTemplate);
  const { data: edits = [] } = useStored(
    ["template_edits"],
    ["template-edits"],
    listEdits,
  );
  const start = useStartTemplate();
  const [starting, setStarting] = useState(false);
  const startBlank = (): void => start(BLANK_TEMPLATE);

  // Without a connection, what this phone holds can still be worked on.
  const hasSomething = remote.data !== undefined || edits.length > 0;
  const data = hasSomething
    ? templateRows(remote.data ?? [], edits)
    : undefined;

  return (
    <Screen
      title="Template Builder"
      scroll={data?.length === 0}
      footer={
        <Button
          icon="plus"
          label="New template"
          onPress={() => setStarting(true)}
        />
      }
    >
      <Loaded query={{ data, error: remote.error, refetch: remote.refetch }}>
        {(rows) =>
          rows.length > 0 ? (
            <TemplateList rows={rows} onRefresh={remote.refetch} />
          ) : (
            <NoTemplates onBlank={startBlank} />
          )
        }
      </Loaded>
      {starting && (
        <Sheet title="New template" onClose={() => setStarting(false)}>
          <WaysToStart
            onBlank={startBlank}
            onLeave={() => setStarting(false)}
          />
        </Sheet>
      )}
    </Screen>
  );
}

function NoTemplates({ onBlank }: { onBlank: () => void }): ReactNode {
  return (
    <>
      <EmptyState
        icon="file-document-edit-outline"
        title="No templates yet"
        message="A template is a form that your team fills in on site."
      />
      <Panel>
        <WaysToStart onBlank={onBlank} />
      </Panel>
    </>
  );
}

function TemplateList({
  rows,
  onRefresh,
}: {
  rows: TemplateRow[];
  onRefresh: () => Promise<unknown>;
}): ReactNode {
  const [typed, setTyped] = useState("");
  const [wantsArchived, setWantsArchived] = useState(false);
  const hasArchived = rows.some(({ state }) => state === "archived");
  const showsArchived = wantsArchived && hasArchived;
  const shelf = rows.filter(
    ({ state }) => (state === "archived") === showsArchived,
  );
  const search = searchOver(
    shelf,
    ({ name, kind, state }) => `${name} ${kind} ${state}`,
  );

  return (
    <>
      <SearchBox
        pinned
        label="Search templates"
        value={typed}
        onChange={setTyped}
      />
      <List
        items={search(typed)}
        keyOf={({ id }) => id}
        render={(row) => <TemplateTag row={row} />}
        header={
          hasArchived && (
            <Segments
              label="Show"
              choices={SHELVES}
              value={showsArchived}
              onChange={setWantsArchived}
            />
          )
        }
        empty={
          <Text muted>
            {shelf.length > 0
              ? "No template matches. Try fewer letters."
              : "Every template is archived."}
          </Text>
        }
        onRefresh={onRefresh}
      />
    </>
  );
}

function TemplateTag({
  row: { id, name, kind, state, version, pending },
}: {
  row: TemplateRow;
}): ReactNode {
  const { icon, tone } = STATE_LOOKS[state];
  const stamps: StampProps[] = [{ label: capitalized(state), tone }];
  if (pending) stamps.push(PENDING_STAMPS[pending]);
  return (
    <Tag
      title={name.trim() || "New template"}
      details={[
        version > 0
          ? `${capitalized(kind)} · Version ${version}`
          : capitalized(kind),
      ]}
      stamps={stamps}
      icon={icon}
      tone={tone}
      onPress={() => router.push(`/templates/${id}`)}
    />
  );
}
