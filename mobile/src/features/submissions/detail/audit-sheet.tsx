import type { AuditChange, AuditEvent } from "@fieldwork/core/api/submissions";
import type { FieldDef } from "@fieldwork/core/form/field";
import { splitPath } from "@fieldwork/core/form/path";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { List } from "../../../ui/list";
import { Panel } from "../../../ui/panel";
import { Sheet } from "../../../ui/sheet";
import { Stamp } from "../../../ui/stamp";
import { Tag, type Band } from "../../../ui/tag";
import { Text } from "../../../ui/text";
import { size, space } from "../../../ui/tokens";
import { useFormat } from "../../../ui/use-format";
import { AnswerValue } from "../answers/answer-value";
import { FilesProvider } from "../answers/files";
import { RemarkValue } from "../answers/remark-value";
import { STATE_LOOKS } from "../submission-look";
import { auditRows, eventText } from "./audit-rows";
import { viewableFiles } from "./received-files";
import type { ShownSubmission } from "./use-submission";

const EVENT_LOOKS: Record<AuditEvent["action"], Band> = {
  submitted: STATE_LOOKS.synced,
  resubmitted: { icon: "pencil", tone: "info" },
  approved: STATE_LOOKS.approved,
  returned: STATE_LOOKS.returned,
};

type Props = { submission: ShownSubmission; onClose: () => void };

export function AuditSheet({ submission, onClose }: Props): ReactNode {
  return (
    <Sheet title="Audit trail" scroll={false} onClose={onClose}>
      <FilesProvider media={viewableFiles(submission)}>
        <List
          items={auditRows(submission.audit)}
          keyOf={(row) => row.key}
          kindOf={(row) => row.kind}
          render={(row) =>
            row.kind === "event" ? (
              <EventTag event={row.event} />
            ) : (
              <ChangePanel
                key={row.key}
                change={row.change}
                fields={submission.fields}
              />
            )
          }
        />
      </FilesProvider>
    </Sheet>
  );
}

function EventTag({ event }: { event: AuditEvent }): ReactNode {
  const format = useFormat();
  return (
    <Tag
      title={eventText(event)}
      details={[format.moment(event.at)]}
      {...EVENT_LOOKS[event.action]}
    >
      {event.comment ? <Text selectable>{event.comment}</Text> : null}
    </Tag>
  );
}

function ChangePanel({
  change,
  fields,
}: {
  change: AuditChange;
  fields: FieldDef[];
}): ReactNode {
  const { key, entry } = splitPath(change.path);
  const field = fields.find((field) => field.key === key);
  if (!field) return null;

  const label = entry
    ? `${change.label} (entry ${entry.index + 1})`
    : change.label;
  const sides = [
    {
      name: "Before",
      tone: "neutral",
      answer: change.before,
      remark: change.remark_before,
    },
    {
      name: "After",
      tone: "info",
      answer: change.after,
      remark: change.remark_after,
    },
  ] as const;
  return (
    <View style={styles.underEvent}>
      <Panel>
        <Text variant="label">{label}</Text>
        {sides.map(({ name, tone, answer, remark }) => (
          <View key={name} style={styles.side}>
            <Stamp label={name} tone={tone} />
            <AnswerValue field={field} label={label} answer={answer} />
            {remark && <RemarkValue label={label} remark={remark} />}
          </View>
        ))}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  underEvent: { marginLeft: size.target },
  side: { gap: space.xs },
});
