import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createAutosave } from "./autosave";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function editor() {
  const page = { text: "", saved: [], full: false, failure: undefined };
  const autosave = createAutosave(
    async () => {
      if (page.full) throw new Error("No room.");
      page.saved.push(page.text);
    },
    (failure) => (page.failure = failure),
  );
  function type(text) {
    page.text = text;
    autosave.changed();
  }
  return { page, autosave, type };
}

test("steady typing is saved within 500 ms of its first key", async () => {
  const { page, type } = editor();

  type("G");
  await vi.advanceTimersByTimeAsync(250);
  type("Gu");
  await vi.advanceTimersByTimeAsync(250);

  expect(page.saved).toEqual(["Gu"]);
});

test("a failed save is reported", async () => {
  const { page, autosave, type } = editor();
  page.full = true;
  type("Guard");

  expect(await autosave.flush()).toBe(false);
  expect(page.failure).toBe("No room.");
});

test("a failed save is retried with no further change", async () => {
  const { page, autosave, type } = editor();
  page.full = true;
  type("Guard");
  await autosave.flush();

  page.full = false;
  await vi.advanceTimersByTimeAsync(3_000);

  expect(page).toMatchObject({ saved: ["Guard"], failure: undefined });
});

test("a form that was left unsaved is not retried behind the user's back", async () => {
  const { page, autosave, type } = editor();
  page.full = true;
  type("Guard");
  await autosave.stop();

  page.full = false;
  await vi.advanceTimersByTimeAsync(60_000);

  expect(page.saved).toEqual([]);
});
