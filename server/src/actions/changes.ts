import {
  ACTION_TERMS,
  type ActionChange,
  type ActionTerms,
  type TermChange,
} from "@fieldwork/core/api/actions";
import { actionAllows } from "@fieldwork/core/workflow/action-states";
import { changedTerms } from "@fieldwork/core/workflow/action-terms";
import type { Org } from "../db/org";
import { Problem } from "../http/problem";
import { notify } from "../notices/notify";
import { namesOf, requireActiveOwner } from "./owners";
import { lockAction, takeStep, type Actor } from "./steps";
import type { ActionRow } from "./tables";

type Verdict = {
  step: "verified" | "reopened" | "cancelled";
  /** The revision that the supervisor was looking at. */
  revision: number;
  comment?: string;
};

export function changeAction(
  org: Org,
  id: string,
  request: ActionChange,
  supervisor: Actor,
): Promise<void> {
  return org.transaction(async (org) => {
    const action = await lockAction(org, id);
    if (!actionAllows(action.state, "changed")) throw movedOn(action);

    const change = changedTerms(action, request);
    if (change.owner_id) await requireActiveOwner(org, change.owner_id);
    await changeTerms(org, action, change, supervisor);
  });
}

/** Of two supervisors at once, the second waits for the lock and then finds the action changed. */
export function judgeAction(
  org: Org,
  id: string,
  { step, revision, comment }: Verdict,
  supervisor: Actor,
): Promise<void> {
  return org.transaction(async (org) => {
    const action = await lockAction(org, id);
    if (action.revision !== revision)
      throw new Problem(
        "conflict",
        "This action has changed meanwhile. Read it again first.",
      );
    if (!actionAllows(action.state, step)) throw movedOn(action);

    await takeStep(
      org,
      action,
      { ...supervisor, step, comment },
      { reopen_comment: comment ?? null },
    );
    if (step === "reopened") await tellOwner(org, action, supervisor);
  });
}

/** `before` is locked. A change that changes nothing leaves no step. */
export async function changeTerms(
  org: Org,
  before: ActionRow,
  change: ActionChange,
  actor: Actor,
): Promise<void> {
  const after = { ...before, ...change };
  const changes = await changesInWords(org, before, after);
  if (changes.length === 0) return;

  const owners = [...before.former_owner_ids, before.owner_id];
  const former_owner_ids = owners.filter((id) => id !== after.owner_id);
  await takeStep(
    org,
    before,
    { ...actor, step: "changed", changes: JSON.stringify(changes) },
    { ...change, former_owner_ids },
  );
  if (after.owner_id !== before.owner_id) await tellOwner(org, after, actor);
}

async function changesInWords(
  org: Org,
  before: ActionTerms,
  after: ActionTerms,
): Promise<TermChange[]> {
  const terms = ACTION_TERMS.filter((term) => after[term] !== before[term]);
  const owners = terms.includes("owner_id")
    ? [before.owner_id, after.owner_id]
    : [];
  const names = await namesOf(org, owners);
  const inWords = (value: string): string => names.get(value) ?? value;
  return terms.map((term) => ({
    term,
    before: inWords(before[term]),
    after: inWords(after[term]),
  }));
}

function tellOwner(
  org: Org,
  { id, owner_id }: ActionRow,
  { actor_id }: Actor,
): Promise<void> {
  return notify(org, [
    { kind: "action", subject_id: id, member_id: owner_id, actor_id },
  ]);
}

function movedOn({ state }: ActionRow): Problem {
  return new Problem("conflict", `This action is ${state}.`);
}
