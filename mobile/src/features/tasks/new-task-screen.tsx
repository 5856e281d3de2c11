import { taskRequest } from "@fieldwork/core/api/tasks";
import { addDays, instantAt, type WallClock } from "@fieldwork/core/calendar";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { todayOf } from "../../account/today";
import { sendChange } from "../../api/send-change";
import { SaveFooter } from "../../ui/save-footer";
import { goBack, Screen } from "../../ui/screen";
import { useToast } from "../../ui/toast";
import { useAskBeforeLeaving } from "../../ui/unsaved";
import { useAction } from "../../ui/use-action";
import { requestOf, type Assignment } from "./assignment";
import { AssignmentFields } from "./assignment-fields";
import { DueFields, END_OF_WORKING_DAY } from "./due-fields";

export function NewTaskScreen(): ReactNode {
  const { site } = useLocalSearchParams<{ site?: string }>();
  const session = useSession();
  const toast = useToast();
  const zone = session.organization.time_zone;
  const [initial] = useState((): Assignment & { due: WallClock } => {
    const tomorrow = addDays(todayOf(session), 1);
    return {
      site_id: site,
      site_label: "",
      coordinates: "",
      due: { date: tomorrow, time: END_OF_WORKING_DAY },
    };
  });
  const [id] = useState(session.device.newId);
  const [input, setInput] = useState(initial);
  const allowLeaving = useAskBeforeLeaving(input !== initial);

  const assigning = useAction(async () => {
    const request = taskRequest.parse({
      id,
      ...requestOf(input),
      due_at: instantAt(input.due, zone),
    });
    await sendChange(session, "POST", "/tasks", request);
    toast({ message: "Task assigned." });
    allowLeaving();
    goBack();
  });

  return (
    <Screen
      title="New task"
      footer={<SaveFooter label="Assign task" action={assigning} />}
    >
      <AssignmentFields
        value={input}
        errors={assigning.fieldErrors}
        onChange={(change) => setInput({ ...input, ...change })}
      >
        <DueFields
          dateLabel="Due date"
          value={input.due}
          error={assigning.fieldErrors.due_at}
          onChange={(due) => setInput({ ...input, due })}
        />
      </AssignmentFields>
    </Screen>
  );
}
