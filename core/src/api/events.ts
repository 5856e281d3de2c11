import { z } from "zod";

export const ENTITIES = [
  "organization",
  "member",
  "invitation",
  "template",
  "site",
  "schedule",
  "task",
  "submission",
  "action",
  "report",
  "report_layout",
] as const;
export type Entity = (typeof ENTITIES)[number];

/** What the live stream says: that something changed, never how. */
export const liveEvent = z.object({ entity: z.enum(ENTITIES), id: z.string() });
export type LiveEvent = z.infer<typeof liveEvent>;

/** The stream is never quiet for longer than this. */
export const HEARTBEAT_MS = 20_000;
