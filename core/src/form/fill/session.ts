import type { FormContext } from "../../formula/context";
import { newBudget } from "../../formula/scope";
import type { Answer } from "../answer";
import { checkSubmission, type SubmissionCheck } from "../check-submission";
import type { Form } from "../compile";
import type { Path } from "../path";
import type { Remark } from "../remarks";
import {
  allCells,
  appendEntry,
  awaitDefaults,
  cellAt,
  give,
  pathOfCell,
  type Cell,
  type Entry,
} from "../sheet/cells";
import { judge } from "../sheet/judge";
import { whatCounts } from "../sheet/save";
import {
  draftOf,
  holdUnread,
  newSheet,
  sheetFromDraft,
  type Draft,
  type Unread,
} from "./draft";
import type { FieldState } from "./field-state";
import type { PageState, RepeatState } from "./page-state";
import { propagate } from "./propagate";
import type { Summary } from "./tally";
import { createView } from "./view";

type Listener = () => void;
type Unsubscribe = () => void;

/** A form being filled in. Each getter and its subscription fit `useSyncExternalStore`. */
export type FillSession = {
  field: (path: Path) => FieldState;
  subscribeToField: (path: Path, listener: Listener) => Unsubscribe;
  /** Every page, hidden ones too. */
  pages: () => PageState[];
  subscribeToPages: (listener: Listener) => Unsubscribe;
  summary: () => Summary;
  subscribeToSummary: (listener: Listener) => Unsubscribe;

  setAnswer: (path: Path, answer: Answer | undefined) => void;
  /** Holds text that is no answer yet. It is saved, shows its message and blocks submitting. */
  setUnread: (path: Path, unread: Unread) => void;
  setRemark: (path: Path, remark: Remark | undefined) => void;
  /** These do nothing unless the page's `canAdd` or `canRemove` allows it. */
  addEntry: (sectionKey: string) => void;
  removeEntry: (sectionKey: string, index: number) => void;

  /** What to autosave, hidden answers included. It walks the form, so call it only to save. */
  draft: () => Required<Draft>;
  /** Hears of every edit, and never of opening the form. */
  subscribeToEdits: (listener: Listener) => Unsubscribe;
  /**
   * Evaluates the form again as of the moment of submitting, and gives what the
   * server will make of it. Any new problem also shows in the states.
   */
  finish: (context: FormContext) => SubmissionCheck;
};

function subscribe(listeners: Set<Listener>, listener: Listener): Unsubscribe {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

function notify(listeners: Iterable<Listener> = []): void {
  for (const listener of [...listeners]) listener();
}

function cellsIn(entries: Entry[]): Cell[] {
  return entries.flatMap((entry) => [...entry.cells.values()]);
}

/** The server drops NUL before it checks a text, so the phone must judge the same text. */
function withoutNul(text: string): string {
  return text.replaceAll("\0", "");
}

/**
 * Opens a saved draft or, without one, a new form with its defaults. Time stands
 * still at `context` unless `contextNow` gives it anew for each edit.
 */
export function openFillSession(
  form: Form,
  context: FormContext,
  draft?: Draft,
  contextNow?: () => FormContext,
): FillSession {
  const sheet = draft
    ? sheetFromDraft(form, draft, context)
    : newSheet(form, context);
  const view = createView(sheet);
  const fieldListeners = new Map<Path, Set<Listener>>();
  const pageListeners = new Set<Listener>();
  const summaryListeners = new Set<Listener>();
  const editListeners = new Set<Listener>();
  let announced = view.summary();

  function update(edited: Cell[]): void {
    const pages = view.pages();
    sheet.budget = newBudget();
    const changed = view.refresh(propagate(sheet, edited));

    for (const path of changed) notify(fieldListeners.get(path));
    if (view.pages() !== pages) notify(pageListeners);
    if (view.summary() !== announced) {
      announced = view.summary();
      notify(summaryListeners);
    }
  }

  function edit(path: Path, change: (cell: Cell) => void): void {
    const cell = cellAt(sheet, path);
    // A camera or a GPS fix may answer after its entry was removed.
    if (!cell) return;
    if (contextNow) sheet.context = contextNow();
    change(cell);
    update([cell]);
    notify(editListeners);
  }

  function repeatAt(key: string): RepeatState | undefined {
    const page = form.byKey.get(key)?.page;
    return page && view.pages()[page.index]?.repeat;
  }

  function addEntry(key: string): void {
    if (!repeatAt(key)?.canAdd) return;
    edit(key, (section) => awaitDefaults(sheet, appendEntry(section)));
  }

  function removeEntry(key: string, index: number): void {
    const section = cellAt(sheet, key);
    const removed = section?.entries[index];
    if (!section || !removed || !repeatAt(key)?.canRemove) return;

    view.forget(removed.cells.values());
    section.entries.splice(index, 1);
    const moved = section.entries.slice(index);
    for (const entry of moved) entry.index -= 1;
    // Just past the end, its cells settle as hidden. That updates all that read
    // them, and the fields still on screen at the paths that are now vacant.
    removed.index = section.entries.length;
    update([section, ...cellsIn([...moved, removed])]);
    notify(editListeners);
  }

  function finish(atSubmit: FormContext): SubmissionCheck {
    sheet.context = atSubmit;
    update(allCells(sheet));
    if (view.summary().problems === 0)
      return checkSubmission(form, whatCounts(sheet), atSubmit);

    const errors: Record<Path, string> = {};
    for (const cell of allCells(sheet)) {
      const { problem } = judge(sheet, cell);
      if (problem) errors[pathOfCell(cell)] = problem.message;
    }
    return { ok: false, errors };
  }

  return {
    field: view.field,
    subscribeToField(path, listener) {
      const listeners = fieldListeners.get(path) ?? new Set();
      fieldListeners.set(path, listeners);
      return subscribe(listeners, listener);
    },
    pages: view.pages,
    subscribeToPages: (listener) => subscribe(pageListeners, listener),
    summary: view.summary,
    subscribeToSummary: (listener) => subscribe(summaryListeners, listener),
    setAnswer(path, answer) {
      edit(path, (cell) =>
        give(cell, typeof answer === "string" ? withoutNul(answer) : answer),
      );
    },
    setUnread(path, unread) {
      edit(path, (cell) => holdUnread(cell, unread));
    },
    setRemark(path, remark) {
      edit(path, (cell) => {
        cell.remark = remark?.note
          ? { ...remark, note: withoutNul(remark.note) }
          : remark;
      });
    },
    addEntry,
    removeEntry,
    draft: () => draftOf(sheet),
    subscribeToEdits: (listener) => subscribe(editListeners, listener),
    finish,
  };
}
