import { isBlank } from "@fieldwork/core/form/answer";
import { isQuestion } from "@fieldwork/core/form/field";
import type { FieldState } from "@fieldwork/core/form/fill/field-state";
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

/** A default is no sign that anyone has seen the question. */
function isAnsweredByHand({ field, answer }: FieldState): boolean {
  return isQuestion(field) && !field.default && !isBlank(answer);
}

/** Entries that are waiting for their first answer are walked through before their list. */
function wayInto(session: FillSession, { index, repeat }: PageState): Step {
  const entries = repeat?.entries ?? [];
  const isBegun = entries.some(({ paths }) =>
    paths.map(session.field).some(isAnsweredByHand),
  );
  return startOf(
    session,
    index,
    entries.length > 0 && !isBegun ? 0 : undefined,
  );
}

export function firstStep(session: FillSession): Step {
  const page = session.pages().find(({ visible }) => visible);
  return page ? wayInto(session, page) : startOf(session, 0);
}

/** The step at which a draft was left, unless that no longer shows. */
export function resumedStep(
  session: FillSession,
  left: Step | undefined,
): Step {
  if (!left || !session.pages()[left.page]?.visible) return firstStep(session);
  return shownParts(session, left).includes(left.part)
    ? left
    : startOf(session, left.page);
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

type Problem = { page: number; path: Path };

function pathsOn({ key, paths, repeat }: PageState): Path[] {
  const fields = repeat?.entries.flatMap((entry) => entry.paths) ?? paths;
  return key === undefined ? fields : [key, ...fields];
}

/** Goes round the problems in turn, so that one that cannot be fixed yet hides no other. */
export function problemAfter(
  session: FillSession,
  previous: Path | undefined,
): Problem | undefined {
  const first = session.summary().nextProblem;
  if (previous === undefined) return first;

  const places = session
    .pages()
    .flatMap((page) =>
      pathsOn(page).map((path) => ({ page: page.index, path })),
    );
  const later = places.slice(
    places.findIndex(({ path }) => path === previous) + 1,
  );
  return later.find(({ path }) => session.field(path).error) ?? first;
}

export function stepWith(session: FillSession, { page, path }: Problem): Step {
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
