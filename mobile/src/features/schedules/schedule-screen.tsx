import {
  schedule as scheduleSchema,
  type Schedule,
} from "@fieldwork/core/api/schedules";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { todayOf } from "../../account/today";
import { sendChange } from "../../api/send-change";
import { useRemote } from "../../api/use-remote";
import { Banner } from "../../ui/banner";
import { Loaded } from "../../ui/loaded";
import { SaveFooter } from "../../ui/save-footer";
import { goBack, Screen } from "../../ui/screen";
import { useToast } from "../../ui/toast";
import { useAskBeforeLeaving } from "../../ui/unsaved";
import { useAction } from "../../ui/use-action";
import { AssignmentFields } from "../tasks/assignment-fields";
import { DueFields, END_OF_WORKING_DAY } from "../tasks/due-fields";
import { RepeatFields } from "./repeat-fields";
import { ScheduleControls } from "./schedule-controls";
import {
  inputOf,
  newScheduleInput,
  scheduleRequestOf,
  type ScheduleInput,
} from "./schedule-input";
import { PROBLEMS, SCHEDULE_ENTITIES } from "./schedule-problems";

export function NewScheduleScreen(): ReactNode {
  const today = todayOf(useSession());
  return (
    <ScheduleEditor
      initial={newScheduleInput({ date: today, time: END_OF_WORKING_DAY })}
    />
  );
}

export function ScheduleScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const remote = useRemote(
    SCHEDULE_ENTITIES,
    `/schedules/${encodeURIComponent(id)}`,
    scheduleSchema,
  );
  if (remote.data)
    return (
      <ScheduleEditor schedule={remote.data} initial={inputOf(remote.data)} />
    );
  return (
    <Screen title="Schedule">
      <Loaded query={remote}>{() => null}</Loaded>
    </Screen>
  );
}

type Props = { schedule?: Schedule; initial: ScheduleInput };

function ScheduleEditor({ schedule, initial }: Props): ReactNode {
  const session = useSession();
  const toast = useToast();
  // Kept apart, so that untouched fields follow a colleague's changes.
  const [edits, setEdits] = useState<Partial<ScheduleInput>>();
  const allowLeaving = useAskBeforeLeaving(edits !== undefined);
  const input = { ...initial, ...edits };
  const edit = (change: Partial<ScheduleInput>): void =>
    setEdits({ ...edits, ...change });

  function leave(message: string): void {
    toast({ message });
    allowLeaving();
    goBack();
  }

  const [newId] = useState(session.device.newId);
  const saving = useAction(async () => {
    const request = scheduleRequestOf(input);
    if (schedule)
      await sendChange(session, "PUT", `/schedules/${schedule.id}`, request);
    else
      await sendChange(session, "POST", "/schedules", {
        ...request,
        id: newId,
      });
    leave("Schedule saved.");
  });

  const errors = saving.fieldErrors;
  return (
    <Screen
      title={schedule ? "Schedule" : "New schedule"}
      footer={<SaveFooter label="Save schedule" action={saving} />}
    >
      {schedule?.problem && (
        <Banner tone="stop" message={PROBLEMS[schedule.problem].advice} />
      )}
      {schedule && (
        <ScheduleControls
          schedule={schedule}
          onDeleted={() => leave("Schedule deleted.")}
        />
      )}
      <AssignmentFields value={input} errors={errors} onChange={edit}>
        <RepeatFields
          value={input.repeat}
          errors={errors}
          onChange={(repeat) => edit({ repeat })}
        />
        <DueFields
          dateLabel="Starts on"
          value={input.start}
          error={errors.starts_on}
          onChange={(start) => edit({ start })}
        />
      </AssignmentFields>
    </Screen>
  );
}
