import { z } from "zod";
import { template } from "./templates";

const place = z.coerce.number().int().min(1);

/** Sheets and columns count from 1. They answer an `ambiguous_import` refusal. */
export const importQuery = z.object({
  filename: z.string().default(""),
  sheet: place.optional(),
  column: place.optional(),
});
export type ImportQuery = z.infer<typeof importQuery>;

/** One of the places that may hold the items, with its first few cells. */
export const importChoice = z.object({
  sheet: z.int(),
  column: z.int().optional(),
  name: z.string(),
  samples: z.array(z.string()),
});
export type ImportChoice = z.infer<typeof importChoice>;

/** What became of one row of the sheet of questions. */
export const importedRow = z.object({
  sheet: z.int(),
  row: z.int(),
  outcome: z.enum(["imported", "changed", "skipped"]),
  /** The start of what the row says, to know it by. */
  text: z.string(),
  key: z.string().optional(),
  reason: z.string().optional(),
  logic_lost: z.boolean().optional(),
});
export type ImportedRow = z.infer<typeof importedRow>;

export const importResult = z.object({
  template,
  rows: z.array(importedRow),
  /** What holds for the whole file, such as the languages that were left out. */
  notes: z.array(z.string()),
});
export type ImportResult = z.infer<typeof importResult>;
