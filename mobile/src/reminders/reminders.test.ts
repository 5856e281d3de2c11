import { addDays } from "@fieldwork/core/calendar";
import { expect, test } from "vitest";
import { fieldTeam } from "../../../core/test/tasks";
import { ok, server } from "../../test/server";
import { syncedPhoneOf } from "../../test/steps/fieldwork";
import { setPreference } from "../store/preferences";
import { dueReminders } from "./due-reminders";

function timesFor(actions) {
  const now = new Date("2027-03-10T12:00:00Z");
  return dueReminders({ tasks: [], actions }, now, "Europe/Rome").map(
    ({ at }) => at.toISOString(),
  );
}

/** A task that a background sync has brought to a phone that allows reminders. */
async function reminded() {
  const { supervisor, operator, assign } = await fieldTeam(server);
  const phone = await syncedPhoneOf(operator);
  phone.reminders.permission = "granted";
  const task = await assign();
  await phone.runtime.syncInBackground();
  return { supervisor, phone, task };
}

test("an open action has a reminder on its morning, unless that has passed", () => {
  expect(
    timesFor([
      { state: "open", due_on: "2027-03-10" },
      { state: "open", due_on: "2027-03-28" },
      { state: "completed", due_on: "2027-03-29" },
    ]),
  ).toEqual(["2027-03-28T06:00:00.000Z"]);
});

test("only the soonest 64 are kept", () => {
  const latestFirst = Array.from({ length: 100 }, (_, index) => ({
    state: "open",
    due_on: addDays("2027-03-10", 100 - index),
  }));

  const times = timesFor(latestFirst);

  expect(times).toHaveLength(64);
  expect(times[0]).toBe("2027-03-11T07:00:00.000Z");
});

test("a background sync sets a reminder for a new task", async () => {
  const { phone, task } = await reminded();

  expect(phone.reminders.scheduled).toEqual([
    {
      at: new Date("2099-03-01T14:00:00Z"),
      title: "Scaffold check",
      body: "Due at 17:00 · North yard",
      path: `/tasks/${task.id}`,
    },
  ]);
});

test("a cancelled task loses its reminder", async () => {
  const { supervisor, phone, task } = await reminded();
  await ok(supervisor.post(`/tasks/${task.id}/cancel`));

  await phone.runtime.syncInBackground();

  expect(phone.reminders.scheduled).toEqual([]);
});

test("turning reminders off clears them", async () => {
  const { phone } = await reminded();

  await setPreference(phone.session, "reminders", false);

  await expect.poll(() => phone.reminders.scheduled).toEqual([]);
});

test("signing out clears them", async () => {
  const { phone } = await reminded();

  await phone.runtime.signOut();

  expect(phone.reminders.scheduled).toEqual([]);
});
