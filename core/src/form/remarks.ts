import { z } from "zod";
import { calendarDate, id } from "../api/common";
import { inPlannableYears } from "../api/tasks";
import {
  MAX_MEDIA_ITEMS,
  MAX_NAME_CHARACTERS,
  MAX_TEXT_CHARACTERS,
} from "../limits";

export const PRIORITIES = ["low", "medium", "high"] as const;
export type Priority = (typeof PRIORITIES)[number];

/** A corrective action, as raised from an answer. */
export const raisedAction = z.object({
  id,
  title: z
    .string()
    .trim()
    .min(1, "Say what must be done.")
    .max(
      MAX_NAME_CHARACTERS,
      `Keep the action to ${MAX_NAME_CHARACTERS} characters.`,
    ),
  owner_id: id,
  due_on: calendarDate.check(inPlannableYears),
  priority: z.enum(PRIORITIES),
});
export type RaisedAction = z.infer<typeof raisedAction>;

/** What any answer can carry beside its value. */
export const remark = z.object({
  note: z
    .string()
    .max(
      MAX_TEXT_CHARACTERS,
      `Keep the note to ${MAX_TEXT_CHARACTERS} characters.`,
    )
    .optional(),
  photos: z
    .array(id)
    .max(MAX_MEDIA_ITEMS, `Add at most ${MAX_MEDIA_ITEMS} photos.`)
    .optional(),
  action: raisedAction.optional(),
});
export type Remark = z.infer<typeof remark>;

/** Remarks by path. They travel beside a submission's `values`. */
export const remarks = z.record(z.string(), remark);
export type Remarks = z.infer<typeof remarks>;

/** The remark without its blank parts, or undefined if nothing is left. */
export function withoutBlanks({
  note,
  photos,
  action,
}: Remark): Remark | undefined {
  const kept: Remark = {};
  if (note?.trim()) kept.note = note;
  if (photos?.length) kept.photos = photos;
  if (action) kept.action = action;
  return Object.keys(kept).length > 0 ? kept : undefined;
}
