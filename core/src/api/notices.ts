import { z } from "zod";

/** What a member can be told of by e-mail. */
export const NOTICE_KINDS = [
  "task",
  "action",
  "return",
  "findings",
  "overdue",
] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

const kind = z.enum(NOTICE_KINDS);

/** Each kind is on until the member turns it off. */
export const noticeSettings = z.record(kind, z.boolean());
export type NoticeSettings = z.infer<typeof noticeSettings>;

export const noticeSettingsChange = z.partialRecord(kind, z.boolean());
export type NoticeSettingsChange = z.infer<typeof noticeSettingsChange>;
