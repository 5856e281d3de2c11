import type { Form } from "../compile";
import { isQuestion } from "../field";
import type { Path } from "../path";
import { same } from "../same";
import { addScore, type Score } from "../scoring";
import { pathOfCell, type Cell } from "../sheet/cells";
import type { Verdict } from "../sheet/judge";
import { isDisplayed } from "./field-state";
import { placeIn } from "./sorted-list";

/** Counts of what is visible. `answered` and `total` count questions only. */
export type Progress = {
  problems: number;
  answered: number;
  total: number;
  findings: number;
  score: Score | null;
};

export type Summary = Progress & {
  /** The first problem in the form's order, with the index of its page. */
  nextProblem: { path: Path; page: number } | undefined;
  /** The same counts for each page, and so each section, by the page's index. */
  pages: Progress[];
};

/** What one cell adds to the totals. It is kept, so that it can be taken out again. */
type Share = {
  verdict: Verdict;
  shown: boolean;
  asked: boolean;
  answered: boolean;
};

type Totals = Progress & { shown: number; scored: number };

/** Running totals: a change costs the same however long the form is. */
export type Tally = {
  record: (cell: Cell, verdict: Verdict) => void;
  forget: (cell: Cell) => void;
  showsAnyField: (page: number) => boolean;
  /** The same object until something in it changes. */
  summary: () => Summary;
};

function noTotals(): Totals {
  return {
    problems: 0,
    answered: 0,
    total: 0,
    findings: 0,
    score: null,
    shown: 0,
    scored: 0,
  };
}

function count(totals: Totals, share: Share, sign: 1 | -1): void {
  const { problem, finding, score } = share.verdict;
  if (share.shown) totals.shown += sign;
  if (share.asked) totals.total += sign;
  if (share.answered) totals.answered += sign;
  if (problem) totals.problems += sign;
  if (finding) totals.findings += sign;
  if (score) {
    totals.scored += sign;
    totals.score =
      totals.scored > 0 ? addScore(totals.score, score, sign) : null;
  }
}

function progressOf({
  problems,
  answered,
  total,
  findings,
  score,
}: Totals): Progress {
  return { problems, answered, total, findings, score };
}

function shareOf(
  { field: { def }, visible, answer }: Cell,
  verdict: Verdict,
): Share {
  const asked = visible && isQuestion(def);
  return {
    verdict,
    shown: visible && def.type !== "section" && isDisplayed(def, verdict),
    asked,
    answered: asked && answer !== undefined,
  };
}

function readingOrder(a: Cell, b: Cell): number {
  return (
    a.field.page.index - b.field.page.index ||
    a.entry.index - b.entry.index ||
    a.field.index - b.field.index
  );
}

export function createTally(form: Form): Tally {
  const shares = new WeakMap<Cell, Share>();
  const overall = noTotals();
  const byPage = form.pages.map(noTotals);
  const changedPages = new Map<number, Totals>();
  const problemCells: Cell[] = [];
  let latest: Summary = {
    ...progressOf(overall),
    nextProblem: undefined,
    pages: byPage.map(progressOf),
  };

  function apply(cell: Cell, share: Share, sign: 1 | -1): void {
    const { index } = cell.field.page;
    const page = (byPage[index] ??= noTotals());
    count(overall, share, sign);
    count(page, share, sign);
    changedPages.set(index, page);
  }

  function replace(cell: Cell, share: Share | undefined): void {
    const old = shares.get(cell);
    if (old) apply(cell, old, -1);
    if (share) {
      apply(cell, share, 1);
      shares.set(cell, share);
    } else {
      shares.delete(cell);
    }

    const had = old?.verdict.problem !== undefined;
    const has = share?.verdict.problem !== undefined;
    if (had === has) return;
    const place = placeIn(problemCells, cell, readingOrder);
    if (has) problemCells.splice(place, 0, cell);
    else problemCells.splice(place, 1);
  }

  function summary(): Summary {
    if (changedPages.size === 0) return latest;
    let { pages } = latest;
    for (const [index, totals] of changedPages) {
      const progress = progressOf(totals);
      if (same(pages[index], progress)) continue;
      if (pages === latest.pages) pages = pages.slice();
      pages[index] = progress;
    }
    changedPages.clear();

    const first = problemCells[0];
    const nextProblem = first && {
      path: pathOfCell(first),
      page: first.field.page.index,
    };
    if (pages !== latest.pages || !same(nextProblem, latest.nextProblem)) {
      latest = { ...progressOf(overall), nextProblem, pages };
    }
    return latest;
  }

  return {
    record: (cell, verdict) => replace(cell, shareOf(cell, verdict)),
    forget: (cell) => replace(cell, undefined),
    showsAnyField: (page) => (byPage[page]?.shown ?? 0) > 0,
    summary,
  };
}
