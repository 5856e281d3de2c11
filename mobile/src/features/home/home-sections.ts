import type { Member } from "@fieldwork/core/api/accounts";
import type { Site } from "@fieldwork/core/api/sites";
import type { Task } from "@fieldwork/core/api/tasks";
import type { TemplateSummary } from "@fieldwork/core/api/templates";
import { addDays, instantAt } from "@fieldwork/core/calendar";
import { hasRole } from "@fieldwork/core/workflow/roles";
import { isToDo } from "@fieldwork/core/workflow/task-states";
import type { OwnAction } from "../../store/actions";
import type { Completion } from "../../store/completions";
import type { DraftSummary } from "../../store/drafts";
import type { OwnSubmissionSummary } from "../../store/submissions";

export type Work = {
  tasks: Task[];
  actions: OwnAction[];
  /** Half-written ones. */
  completions: Completion[];
  returned: OwnSubmissionSummary[];
  drafts: DraftSummary[];
  templates: TemplateSummary[];
};

type Subject =
  | { kind: "task"; task: Task }
  | { kind: "action"; action: OwnAction }
  | { kind: "completion"; draft: Completion }
  | { kind: "returned"; submission: OwnSubmissionSummary }
  | { kind: "draft"; draft: DraftSummary }
  | { kind: "form"; template: TemplateSummary };

/** One piece of work. `words` are what a search finds it by. */
export type Entry = Subject & { id: string; words: string };

/** Work that someone is waiting for. These two fields alone decide its place. */
type Assigned = Entry & { isReturned: boolean; dueMs: number };

export type Section = { title: string; entries: Entry[] };

const NOT_DUE_MS = Number.MAX_SAFE_INTEGER;

/** What is most pressing comes first, and each piece of work comes once. */
export function homeSections(
  work: Work,
  now: Date,
  timeZone: string,
): Section[] {
  const tasks = work.tasks.filter((task) => isToDo(task.state));
  const actions = work.actions.filter(({ state }) => state === "open");
  const followed = new Set(tasks.map((task) => task.submission_id));
  const returned = work.returned.filter(({ id }) => !followed.has(id));

  const assigned = [
    ...tasks.map(taskEntry),
    ...actions.map((action) => actionEntry(action, timeZone)),
    ...returned.map(returnedEntry),
  ].sort(returnedThenSoonest);
  const isPressing = (entry: Assigned): boolean =>
    entry.isReturned || entry.dueMs < now.getTime();
  const drafts = [
    ...looseDrafts(work, tasks).map(draftEntry),
    ...work.completions
      .filter(({ actionId }) => !actions.some(({ id }) => id === actionId))
      .map(completionEntry),
  ];
  const forms = work.templates.filter(({ state }) => state === "published");

  return [
    { title: "Needs attention", entries: assigned.filter(isPressing) },
    { title: "To do", entries: assigned.filter((entry) => !isPressing(entry)) },
    { title: "Drafts", entries: drafts },
    { title: "Forms", entries: forms.map(formEntry) },
  ].filter(({ entries }) => entries.length > 0);
}

/** The member's work at one site, and the forms that they can start there. */
export function workAtSite(work: Work, site: Site, member: Member): Work {
  const canStart = hasRole(member, "operator") && !site.archived;
  return {
    tasks: work.tasks.filter((task) => task.site_id === site.id),
    actions: work.actions.filter((action) => action.site_id === site.id),
    completions: [],
    returned: [],
    drafts: work.drafts.filter(
      (draft) => draft.siteId === site.id && draft.taskId === null,
    ),
    templates: canStart ? work.templates : [],
  };
}

function returnedThenSoonest(a: Assigned, b: Assigned): number {
  return Number(b.isReturned) - Number(a.isReturned) || a.dueMs - b.dueMs;
}

/** The drafts that no task and no returned submission leads to. */
function looseDrafts(
  { drafts, returned }: Work,
  tasks: Task[],
): DraftSummary[] {
  const returnedIds = new Set(returned.map(({ id }) => id));
  const lacksDraft = new Set(
    tasks.filter(({ state }) => state !== "returned").map(({ id }) => id),
  );

  const loose: DraftSummary[] = [];
  for (const draft of drafts) {
    if (returnedIds.has(draft.submissionId)) continue;
    // A task opens its latest draft only, so an older one is listed by itself.
    if (draft.taskId && lacksDraft.has(draft.taskId))
      lacksDraft.delete(draft.taskId);
    else loose.push(draft);
  }
  return loose;
}

function taskEntry(task: Task): Assigned {
  return {
    kind: "task",
    task,
    id: task.id,
    words: `${task.template_name} ${task.site_label}`,
    isReturned: task.state === "returned",
    dueMs: Date.parse(task.due_at),
  };
}

function actionEntry(action: OwnAction, timeZone: string): Assigned {
  const endOfDueDay = { date: addDays(action.due_on, 1), time: "00:00" };
  return {
    kind: "action",
    action,
    id: action.id,
    words: `${action.title} ${action.site_name ?? ""}`,
    isReturned: action.reopen_comment !== null,
    dueMs: Date.parse(instantAt(endOfDueDay, timeZone)),
  };
}

function completionEntry(draft: Completion): Entry {
  return { kind: "completion", draft, id: draft.id, words: draft.title };
}

function returnedEntry(submission: OwnSubmissionSummary): Assigned {
  return {
    kind: "returned",
    submission,
    id: submission.id,
    words: submission.templateName,
    isReturned: true,
    dueMs: NOT_DUE_MS,
  };
}

function draftEntry(draft: DraftSummary): Entry {
  return { kind: "draft", draft, id: draft.id, words: draft.templateName };
}

function formEntry(template: TemplateSummary): Entry {
  return {
    kind: "form",
    template,
    id: template.id,
    words: `${template.name} ${template.kind}`,
  };
}
