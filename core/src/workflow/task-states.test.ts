import { expect, test } from "vitest";
import { isTaskOverdue, taskStateAfter } from "./task-states";

test.each([
  ["open", "start", "in_progress"],
  ["open", "submit", "submitted"],
  ["in_progress", "submit", "submitted"],
  ["submitted", "approve", "approved"],
  ["submitted", "return", "returned"],
  ["returned", "submit", "submitted"],
  ["returned", "approve", "approved"],
  ["in_progress", "cancel", "cancelled"],
])("from %s, %s leads to %s", (state, event, next) => {
  expect(taskStateAfter(state, event)).toBe(next);
});

test.each([
  ["submitted", "start"],
  ["returned", "start"],
  ["cancelled", "submit"],
  ["approved", "cancel"],
])("a %s task is not moved by %s", (state, event) => {
  expect(taskStateAfter(state, event)).toBe(state);
});

test.each([
  ["open", true],
  ["returned", true],
  ["submitted", false],
  ["cancelled", false],
])("past its due time, a task that is %s is overdue: %s", (state, overdue) => {
  const task = { state, due_at: "2027-03-01T12:00:00Z" };

  expect(isTaskOverdue(task, new Date("2027-03-01T12:00:01Z"))).toBe(overdue);
});
