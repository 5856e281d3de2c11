import type { Org } from "../db/org";
import { mailJob } from "../mail/mail-job";
import type { Parts } from "../parts";
import type { AppScreen } from "./open-page";

const MAX_ITEMS_IN_A_LIST = 20;

/** One task, action or submission, as a mail tells of it. */
export type Item = AppScreen & {
  /** Whose work it is now. */
  member_id: string;
  title: string;
  details: string[];
};

type List = { heading: string; items: Item[] };

type Letter = { to: string; subject: string; lists: List[] };

export function queueLetter(
  { settings }: Parts,
  org: Org,
  { to, subject, lists }: Letter,
): Promise<void> {
  function itemText({ title, details, screen, id }: Item): string {
    const link = `${settings.PUBLIC_URL}/open/${screen}/${id}`;
    return [title, ...details, link].join("\n");
  }

  function paragraphsOf({ heading, items }: List): string[] {
    if (items.length === 0) return [];
    const shown = items.slice(0, MAX_ITEMS_IN_A_LIST).map(itemText);
    const left = items.length - shown.length;
    if (left > 0) shown.push(`And ${left} more, which the app lists.`);
    return [`${heading}:`, ...shown];
  }

  const footer = `Sent by Fieldwork for ${org.name}. To turn these e-mails off, open Settings in the app.`;
  const text = [...lists.flatMap(paragraphsOf), footer].join("\n\n");
  return org.enqueue(mailJob, { to, subject, text });
}
