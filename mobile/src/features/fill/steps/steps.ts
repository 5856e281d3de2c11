import type { PageState } from "@fieldwork/core/form/fill/page-state";
import type { FillSession } from "@fieldwork/core/form/fill/session";
import { splitPath, type Path } from "@fieldwork/core/form/path";

/** A longer section is cut into equal parts, so that a step opens at once in a form of any length. */
const MAX_FIELDS_IN_A_PART = 30;

/**
 * What is on screen at one time: a part of a section or of one of its entries.
 * In a repeating section, the step without an `entry` is the list of entries.
 */
export type Step = { page: number; entry?: number; part: number };

function partsOf(
  session: FillSession,
  { page, entry }: Omit<Step, "part">,
): Path[][] {
  const state = session.pages()[page];
  const paths =
    (entry === undefined ? state : state?.repeat?.entries[entry])?.paths ?? [];
  const count = Math.ceil(paths.length / MAX_FIELDS_IN_A_PART);
  const length = Math.ceil(paths.length / count);
  return Array.from({ length: count }, (_, part) =>
    paths.slice(part * length, (part + 1) * length),
  );
}

export function pathsAt(session: FillSession, step: Step): Path[] {
  return partsOf(session, step)[step.part] ?? [];
}

/** The parts of a section or an entry in which any field shows. */
export function shownParts(
  session: FillSession,
  place: Omit<Step, "part">,
): number[] {
  return partsOf(session, place).flatMap((paths, part) =>
    paths.some((path) => session.field(path).visible) ? part : [],
  );
}

export function startOf(
  session: FillSession,
  page: number,
  entry?: number,
): Step {
  return { page, entry, part: shownParts(session, { page, entry })[0] ?? 0 };
}

/** Entries that are waiting for their first answer are walked through before their list. */
function wayInto(session: FillSession, { index, repeat }: PageState): Step {
  const hasBlankEntries =
    repeat?.entries.length && session.summary().pages[index]?.answered === 0;
  return startOf(session, index, hasBlankEntries ? 0 : undefined);
}

export function firstStep(session: FillSession): Step {
  const page = session.pages().find(({ visible }) => visible);
  return page ? wayInto(session, page) : startOf(session, 0);
}

export function stepAfter(session: FillSession, step: Step): Step | undefined {
  const part = shownParts(session, step).find((other) => other > step.part);
  if (part !== undefined) return { ...step, part };

  const pages = session.pages();
  if (step.entry !== undefined) {
    const isLast = !pages[step.page]?.repeat?.entries[step.entry + 1];
    return startOf(session, step.page, isLast ? undefined : step.entry + 1);
  }
  const page = pages.find(({ index, visible }) => visible && index > step.page);
  return page && wayInto(session, page);
}

export function stepBefore(session: FillSession, step: Step): Step | undefined {
  const part = shownParts(session, step).findLast((other) => other < step.part);
  if (part !== undefined) return { ...step, part };
  if (step.entry !== undefined) return startOf(session, step.page);

  const page = session
    .pages()
    .findLast(({ index, visible }) => visible && index < step.page)?.index;
  if (page === undefined) return undefined;
  return { page, part: shownParts(session, { page }).at(-1) ?? 0 };
}

export function stepWith(
  session: FillSession,
  { page, path }: { page: number; path: Path },
): Step {
  const entry = splitPath(path).entry?.index;
  const part = partsOf(session, { page, entry }).findIndex((paths) =>
    paths.includes(path),
  );
  // A section's own path is in none of its parts.
  return { page, entry, part: Math.max(0, part) };
}

/** Adds an entry to a repeating section, and gives its first step. */
export function addEntry(
  session: FillSession,
  { index, key }: PageState,
): Step {
  if (key !== undefined) session.addEntry(key);
  const count = session.pages()[index]?.repeat?.entries.length ?? 1;
  return startOf(session, index, count - 1);
}
