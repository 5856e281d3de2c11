import { completionKind } from "../store/completions";
import type { OutboxKind } from "../store/outbox";
import { submissionKind } from "../store/submissions";
import { taskStartKind } from "../store/tasks";

const OUTBOX_KINDS: OutboxKind[] = [
  submissionKind,
  taskStartKind,
  completionKind,
];

export function outboxKindNamed(name: string): OutboxKind {
  const kind = OUTBOX_KINDS.find((candidate) => candidate.name === name);
  if (!kind) throw new Error(`The outbox knows no "${name}".`);
  return kind;
}
