import { z } from "zod";
import { MAX_NAME_CHARACTERS, MAX_PAGE_ITEMS } from "../limits";

/** Lower-cased, as PostgreSQL returns it, so that ids compare as strings. */
export const id = z.guid().toLowerCase();

// ISO 8601 has a year 0000, offsets up to 23:59 and endless decimals. PostgreSQL has not.
const AFTER_YEAR_ZERO = /^(?!0000)/;
const REAL_OFFSET = /(Z|[+-](0\d|1[0-5]):\d\d)$/;
const UP_TO_NANOSECONDS = /^(?!.*\d{10})/;

export const instant = z.iso
  .datetime({ offset: true })
  .regex(AFTER_YEAR_ZERO, "There is no year 0000.")
  .regex(REAL_OFFSET, "No time zone has this offset.")
  .regex(UP_TO_NANOSECONDS, "Give the seconds at most 9 decimals.");

export const calendarDate = z.iso
  .date("Write the date as YYYY-MM-DD.")
  .regex(AFTER_YEAR_ZERO, "There is no year 0000.");

export const shortText = z
  .string()
  .trim()
  .max(MAX_NAME_CHARACTERS, `Use at most ${MAX_NAME_CHARACTERS} characters.`);

export const name = shortText.min(1, "Enter a name.");

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, "This e-mail address is too long.")
  .check(z.email("Enter an e-mail address, such as ana@example.com."));

export const idParam = z.object({ id });

export const pageQuery = z.object({
  cursor: z.string().max(500).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_ITEMS).default(50),
});
export type PageQuery = z.infer<typeof pageQuery>;

export type Page<Item> = { items: Item[]; next_cursor: string | null };

export function pageOf<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), next_cursor: z.string().nullable() });
}

/** The answer of a route that has nothing to say. */
export const nothing = z.object({});
