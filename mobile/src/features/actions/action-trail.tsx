import type {
  Action,
  ActionEvent,
  TermChange,
} from "@fieldwork/core/api/actions";
import type { ActionStep } from "@fieldwork/core/workflow/action-states";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Banner } from "../../ui/banner";
import { Heading, Panel } from "../../ui/panel";
import { Tag, type Band } from "../../ui/tag";
import { Text } from "../../ui/text";
import { useFormat } from "../../ui/use-format";
import { MediaGrid } from "../media/media-grid";
import { viewableFile } from "../submissions/detail/received-files";
import { ACTION_LOOKS } from "./action-look";

const STEPS: Record<ActionStep, Band & { name: string; meaning?: string }> = {
  raised: { name: "Raised", ...ACTION_LOOKS.open },
  changed: { name: "Changed", icon: "pencil", tone: "info" },
  completed: { name: "Completed", ...ACTION_LOOKS.completed },
  completed_late: {
    name: "Work reported",
    meaning: "The action had moved on when this arrived, and stayed as it was.",
    icon: "history",
    tone: "neutral",
  },
  verified: { name: "Verified", ...ACTION_LOOKS.verified },
  reopened: { name: "Reopened", ...ACTION_LOOKS.reopened },
  cancelled: { name: "Cancelled", ...ACTION_LOOKS.cancelled },
};

const TERM_NAMES: Record<TermChange["term"], string> = {
  title: "What must be done",
  owner_id: "Owner",
  due_on: "Due date",
  priority: "Priority",
};

/** The completion that a supervisor is to verify, or has verified. */
export function WorkDone({ action }: { action: Action }): ReactNode {
  const completion = action.audit.findLast(({ step }) => step === "completed");
  const isDone = action.state === "completed" || action.state === "verified";
  if (!completion || !isDone) return null;
  return (
    <>
      <Heading>What was done</Heading>
      <Panel>
        <NoteAndPhotos event={completion} />
      </Panel>
    </>
  );
}

export function ActionTrail({
  query: { data, error },
}: {
  query: UseQueryResult<Action>;
}): ReactNode {
  if (!data && !error) return null;
  return (
    <>
      <Heading>Audit trail</Heading>
      {error && (
        <Banner
          tone="neutral"
          icon="cloud-off-outline"
          message="The latest steps show when you have a connection."
        />
      )}
      {data?.audit.toReversed().map((event) => (
        <StepTag key={event.revision} event={event} />
      ))}
    </>
  );
}

function StepTag({ event }: { event: ActionEvent }): ReactNode {
  const format = useFormat();
  const { name, meaning, ...look } = STEPS[event.step];

  function changeText({ term, before, after }: TermChange): string {
    const show = term === "due_on" ? format.calendarDate : String;
    return `${TERM_NAMES[term]}: ${show(after)} (was ${show(before)})`;
  }

  return (
    <Tag
      title={`${name} by ${event.actor_name}`}
      details={[format.moment(event.at), meaning]}
      {...look}
    >
      {event.changes.map((change) => (
        <Text key={change.term}>{changeText(change)}</Text>
      ))}
      <NoteAndPhotos event={event} />
    </Tag>
  );
}

function NoteAndPhotos({ event }: { event: ActionEvent }): ReactNode {
  return (
    <>
      {event.comment ? <Text selectable>{event.comment}</Text> : null}
      <MediaGrid label="What was done" items={event.photos.map(viewableFile)} />
    </>
  );
}
