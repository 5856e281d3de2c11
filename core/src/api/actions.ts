import { z } from "zod";
import { raisedAction } from "../form/remarks";
import { MAX_MEDIA_ITEMS, MAX_TEXT_CHARACTERS } from "../limits";
import { ACTION_STATES, ACTION_STEPS } from "../workflow/action-states";
import { id, instant, pageQuery } from "./common";
import { declaredMedia, mediaItem } from "./media";

const state = z.enum(ACTION_STATES);

/** How many steps an action's audit trail holds. */
const revision = z.int32().min(1);

function requiredText(whenEmpty: string): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, whenEmpty)
    .max(MAX_TEXT_CHARACTERS, `Use at most ${MAX_TEXT_CHARACTERS} characters.`);
}

/** All that a colleague at the same site learns of an action. */
export const actionOutline = raisedAction.extend({
  state,
  owner_name: z.string(),
  site_id: id.nullable(),
});
export type ActionOutline = z.infer<typeof actionOutline>;

/** As listed: without signed links, so that an unchanged list keeps its ETag. */
export const actionSummary = actionOutline.extend({
  revision,
  owner_active: z.boolean(),
  /** The site's name or, failing that, the task's site label. */
  site_name: z.string().nullable(),
  submission_id: id,
  /** The answer that it was raised from, in words, with that answer's note and photos. */
  path: z.string(),
  question: z.string(),
  answer: z.string(),
  note: z.string().nullable(),
  photo_ids: z.array(id),
  /** Those of the photos that have not arrived yet. */
  missing_media: z.array(id),
  /** Why it was reopened, for as long as it is open. */
  reopen_comment: z.string().nullable(),
});
export type ActionSummary = z.infer<typeof actionSummary>;

const actionTerms = raisedAction.omit({ id: true });
export type ActionTerms = z.infer<typeof actionTerms>;
export const ACTION_TERMS = actionTerms.keyof().options;

/** An owner is given by the name that they had then. */
const termChange = z.object({
  term: actionTerms.keyof(),
  before: z.string(),
  after: z.string(),
});
export type TermChange = z.infer<typeof termChange>;

const actionEvent = z.object({
  revision,
  step: z.enum(ACTION_STEPS),
  actor_id: id,
  actor_name: z.string(),
  at: instant,
  /** A completion's note, or a supervisor's comment. */
  comment: z.string().nullable(),
  photos: z.array(mediaItem),
  changes: z.array(termChange),
});
export type ActionEvent = z.infer<typeof actionEvent>;

export const action = actionSummary.extend({
  photos: z.array(mediaItem),
  /** Oldest first. */
  audit: z.array(actionEvent),
});
export type Action = z.infer<typeof action>;

export const actionFilter = z
  .object({ owner_id: id, site_id: id, submission_id: id })
  .partial();
export type ActionFilter = z.infer<typeof actionFilter>;

export const actionQuery = z.object({
  ...pageQuery.shape,
  ...actionFilter.shape,
  state: state.optional(),
  /** `current` is what a phone keeps: those that are open or wait to be verified. */
  only: z.enum(["overdue", "current"]).optional(),
});
export type ActionQuery = z.infer<typeof actionQuery>;

export const actionCounts = z.record(
  z.enum([...ACTION_STATES, "overdue"]),
  z.int(),
);
export type ActionCounts = z.infer<typeof actionCounts>;

export const actionRequest = raisedAction.extend({
  submission_id: id,
  /** The submission's revision, in which `path` names the answer. */
  revision,
  path: z.string(),
});
export type ActionRequest = z.infer<typeof actionRequest>;

export const actionChange = actionTerms.partial();
export type ActionChange = z.infer<typeof actionChange>;

/** What the supervisor was looking at. */
export const seenAction = z.object({ revision });

export const reopenRequest = seenAction.extend({
  comment: requiredText("Say what is still to be done."),
});

export const completionRequest = z.object({
  /** The completion's own id, which makes it safe to send again. */
  id,
  /** The action's revision that the owner was looking at. */
  revision,
  note: requiredText("Say what was done."),
  photos: z
    .array(declaredMedia.omit({ field_key: true, kind: true }))
    .max(MAX_MEDIA_ITEMS, `Add at most ${MAX_MEDIA_ITEMS} photos.`)
    .default([]),
});
export type CompletionRequest = z.infer<typeof completionRequest>;

/** `state` is the action's now. */
export const completionReceipt = z.object({ id, action_id: id, state });
export type CompletionReceipt = z.infer<typeof completionReceipt>;

/** What the server has of a member's own work on an action that is or was theirs. */
export const actionStanding = z.object({
  id,
  completion_ids: z.array(id),
  missing_media: z.array(id),
});
export type ActionStanding = z.infer<typeof actionStanding>;
