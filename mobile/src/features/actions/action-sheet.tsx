import { addDays } from "@fieldwork/core/calendar";
import {
  PRIORITIES,
  raisedAction,
  type RaisedAction,
} from "@fieldwork/core/form/remarks";
import { capitalized } from "@fieldwork/core/wording";
import { useState, type ReactNode } from "react";
import type { Session } from "../../account/session";
import { useSession } from "../../account/session-context";
import { todayOf } from "../../account/today";
import { useColleagues } from "../../store/use-colleagues";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { DateField } from "../../ui/date-field";
import { FieldFrame } from "../../ui/field-frame";
import { Row } from "../../ui/row";
import { Segments } from "../../ui/segments";
import { SelectField } from "../../ui/select-field";
import { Sheet } from "../../ui/sheet";
import { TextField } from "../../ui/text-field";
import { useAction } from "../../ui/use-action";
import { useAskToRemove } from "../../ui/use-ask-to-remove";
import { PRIORITY_TONES } from "./priorities";

const SUGGESTED_DAYS_TO_FIX = 7;

const PRIORITY_CHOICES = PRIORITIES.map((value) => ({
  value,
  label: capitalized(value),
  tone: PRIORITY_TONES[value],
}));

type Props = {
  /** The question that the action is raised from. */
  about?: string;
  /** The action to change. Without one, a new action is raised. */
  action?: RaisedAction;
  /** What it throws is shown in the sheet. */
  onSave: (action: RaisedAction) => void | Promise<void>;
  onRemove?: () => void;
  onClose: () => void;
};

function suggestedAction(session: Session): RaisedAction {
  return {
    id: session.device.newId(),
    title: "",
    owner_id: session.member.id,
    due_on: addDays(todayOf(session), SUGGESTED_DAYS_TO_FIX),
    priority: "medium",
  };
}

export function ActionSheet({
  about,
  action,
  onSave,
  onRemove,
  onClose,
}: Props): ReactNode {
  const session = useSession();
  const askToRemove = useAskToRemove();
  const [original] = useState(() => action ?? suggestedAction(session));
  const [edited, setEdited] = useState(original);
  const save = useAction(async () => onSave(raisedAction.parse(edited)));
  const owners = useColleagues()
    .filter(({ active }) => active)
    .map(({ id, display_name }) => ({ value: id, label: display_name }));

  return (
    <Sheet
      title="Corrective action"
      unsaved={edited !== original}
      onClose={onClose}
      footer={
        <Row>
          {onRemove && (
            <Button
              kind="danger"
              label="Remove"
              onPress={() => askToRemove("action", onRemove)}
            />
          )}
          <Button
            grow
            label="Save action"
            busy={save.busy}
            onPress={save.run}
          />
        </Row>
      }
    >
      <Banner tone="stop" message={save.error} />
      <TextField
        label="What must be done"
        hint={about}
        autoFocus={!action}
        value={edited.title}
        error={save.fieldErrors.title}
        onChangeText={(title) => setEdited({ ...edited, title })}
      />
      <SelectField
        label="Owner"
        choices={owners}
        value={edited.owner_id}
        error={save.fieldErrors.owner_id}
        onChange={(owner_id) => setEdited({ ...edited, owner_id })}
      />
      <DateField
        label="Due date"
        value={edited.due_on}
        error={save.fieldErrors.due_on}
        onChange={(due_on) => setEdited({ ...edited, due_on })}
      />
      <FieldFrame label="Priority">
        <Segments
          label="Priority"
          choices={PRIORITY_CHOICES}
          value={edited.priority}
          onChange={(priority) => setEdited({ ...edited, priority })}
        />
      </FieldFrame>
    </Sheet>
  );
}
