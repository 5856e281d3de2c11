import type { Member } from "@fieldwork/core/api/accounts";
import type { Site } from "@fieldwork/core/api/sites";
import type { Task } from "@fieldwork/core/api/tasks";
import type { TemplateSummary } from "@fieldwork/core/api/templates";
import { hasRole } from "@fieldwork/core/workflow/roles";
import { isToDo } from "@fieldwork/core/workflow/task-states";
import type { DraftSummary } from "../../store/drafts";
import type { OwnSubmissionSummary } from "../../store/submissions";

export type Work = {
  tasks: Task[];
  returned: OwnSubmissionSummary[];
  drafts: DraftSummary[];
  templates: TemplateSummary[];
};

type Subject =
  | { kind: "task"; task: Task }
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
export function homeSections(work: Work, now: Date): Section[] {
  const tasks = work.tasks.filter((task) => isToDo(task.state));
  const followed = new Set(tasks.map((task) => task.submission_id));
  const returned = work.returned.filter(({ id }) => !followed.has(id));

  const assigned = [
    ...tasks.map(taskEntry),
    ...returned.map(returnedEntry),
  ].sort(returnedThenSoonest);
  const isPressing = (entry: Assigned): boolean =>
    entry.isReturned || entry.dueMs < now.getTime();
  const forms = work.templates.filter(({ state }) => state === "published");

  return [
    { title: "Needs attention", entries: assigned.filter(isPressing) },
    { title: "To do", entries: assigned.filter((entry) => !isPressing(entry)) },
    { title: "Drafts", entries: looseDrafts(work, tasks).map(draftEntry) },
    { title: "Forms", entries: forms.map(formEntry) },
  ].filter(({ entries }) => entries.length > 0);
}

/** The member's work at one site, and the forms that they can start there. */
export function workAtSite(work: Work, site: Site, member: Member): Work {
  const canStart = hasRole(member, "operator") && !site.archived;
  return {
    tasks: work.tasks.filter((task) => task.site_id === site.id),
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
