import type { AuditChange, AuditEvent } from "@fieldwork/core/api/submissions";
import { counted } from "@fieldwork/core/wording";

const EVENT_NAMES: Record<AuditEvent["action"], string> = {
  submitted: "Submitted",
  resubmitted: "Corrected",
  approved: "Approved",
  returned: "Returned",
};

type AuditRow =
  | { kind: "event"; key: string; event: AuditEvent }
  | { kind: "change"; key: string; change: AuditChange };

/** The latest event first, each followed by what it changed. */
export function auditRows(audit: AuditEvent[]): AuditRow[] {
  return audit.toReversed().flatMap((event): AuditRow[] => [
    { kind: "event", key: event.id, event },
    ...event.changes.map((change): AuditRow => ({
      kind: "change",
      key: `${event.id} ${change.path}`,
      change,
    })),
  ]);
}

/** Such as "Approved by Ana". */
export function eventText({ action, actor_name }: AuditEvent): string {
  return `${EVENT_NAMES[action]} by ${actor_name}`;
}

/** Such as "Corrected by Sam · 2 changes". */
export function latestEventText(audit: AuditEvent[]): string | undefined {
  const latest = audit.at(-1);
  if (latest?.action !== "resubmitted") return latest && eventText(latest);
  return `${eventText(latest)} · ${counted(latest.changes.length, "change")}`;
}
