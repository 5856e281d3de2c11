import { expect, test } from "vitest";
import { homeRows, searchSections } from "./home-rows";
import { homeSections } from "./home-sections";

const NOW = new Date("2027-03-10T12:00:00Z");

function task(id, dayOfMarch, details = {}) {
  const due_at = `2027-03-${dayOfMarch}T16:00:00Z`;
  return {
    id,
    due_at,
    state: "open",
    submission_id: null,
    template_name: "Scaffold check",
    site_label: "",
    ...details,
  };
}

function draft(id, details = {}) {
  return { id, submissionId: id, taskId: null, ...details };
}

function sectionsOf(work) {
  return homeSections(
    {
      tasks: [],
      actions: [],
      completions: [],
      returned: [],
      drafts: [],
      templates: [],
      ...work,
    },
    NOW,
    "Europe/Rome",
  );
}

function idsIn(sections) {
  return sections.map(({ title, entries }) => [
    title,
    ...entries.map(({ id }) => id),
  ]);
}

test("returned work comes first, then overdue, then the rest by due date", () => {
  const sections = sectionsOf({
    tasks: [
      task("later", "20"),
      task("soon", "11"),
      task("overdue", "09"),
      task("returned", "25", { state: "returned" }),
    ],
    returned: [{ id: "without a task" }],
  });

  expect(idsIn(sections)).toEqual([
    ["Needs attention", "returned", "without a task", "overdue"],
    ["To do", "soon", "later"],
  ]);
});

test("ended tasks and unpublished templates are left out", () => {
  const sections = sectionsOf({
    tasks: [task("sent", "09", { state: "submitted" })],
    templates: [
      { id: "old", state: "archived" },
      { id: "current", state: "published" },
    ],
  });

  expect(idsIn(sections)).toEqual([["Forms", "current"]]);
});

test("a task and its draft are one entry", () => {
  const sections = sectionsOf({
    tasks: [task("task", "11")],
    drafts: [draft("draft", { taskId: "task" })],
  });

  expect(idsIn(sections)).toEqual([["To do", "task"]]);
});

test("a returned task, its submission and its correction are one entry", () => {
  const sections = sectionsOf({
    tasks: [task("task", "11", { state: "returned", submission_id: "sent" })],
    returned: [{ id: "sent" }],
    drafts: [draft("correction", { taskId: "task", submissionId: "sent" })],
  });

  expect(idsIn(sections)).toEqual([["Needs attention", "task"]]);
});

test("the draft of a cancelled task is still listed", () => {
  const sections = sectionsOf({
    tasks: [task("task", "11", { state: "cancelled" })],
    drafts: [draft("draft", { taskId: "task" })],
  });

  expect(idsIn(sections)).toEqual([["Drafts", "draft"]]);
});

test("a task's second draft is not hidden behind its first", () => {
  const sections = sectionsOf({
    tasks: [task("task", "11")],
    drafts: [
      draft("latest", { taskId: "task" }),
      draft("older", { taskId: "task" }),
    ],
  });

  expect(idsIn(sections)).toEqual([
    ["To do", "task"],
    ["Drafts", "older"],
  ]);
});

test("a search finds a task by its site", () => {
  const sections = sectionsOf({
    tasks: [
      task("dock", "11", { site_label: "Città dock" }),
      task("other", "09"),
    ],
  });

  expect(idsIn(searchSections(sections)("citta"))).toEqual([["To do", "dock"]]);
});

test("forms stay within reach below 1,000 tasks", () => {
  const sections = sectionsOf({
    tasks: Array.from({ length: 1_000 }, (_, index) =>
      task(`task ${index}`, "11"),
    ),
    templates: [{ id: "form", state: "published" }],
  });

  expect(homeRows(sections, []).slice(6)).toMatchObject([
    { kind: "fold", hidden: 995 },
    { id: "Forms" },
    { id: "form" },
  ]);
  expect(homeRows(sections, ["To do"])).toHaveLength(1_004);
});

function action(id, due_on, details = {}) {
  return { id, due_on, state: "open", reopen_comment: null, ...details };
}

test("an action needs attention once its day is over, or if it was reopened", () => {
  const sections = sectionsOf({
    actions: [
      action("today", "2027-03-10"),
      action("late", "2027-03-09"),
      action("reopened", "2027-03-20", { reopen_comment: "Still loose" }),
      action("done", "2027-03-01", { state: "completed" }),
    ],
  });

  expect(idsIn(sections)).toEqual([
    ["Needs attention", "reopened", "late"],
    ["To do", "today"],
  ]);
});

test("a half-written completion is listed by itself once its action has gone", () => {
  const sections = sectionsOf({
    actions: [action("mine", "2027-03-20")],
    completions: [
      { id: "begun", actionId: "mine" },
      { id: "stranded", actionId: "reassigned" },
    ],
  });

  expect(idsIn(sections)).toEqual([
    ["To do", "mine"],
    ["Drafts", "stranded"],
  ]);
});
