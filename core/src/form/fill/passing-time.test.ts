import { expect, test } from "vitest";
import { context, field } from "../../../test/form-engine";
import { compileForm } from "../compile";
import { openFillSession } from "./session";

/** Opened at 18:00, and edited at 18:20. */
function openEarlier(fields) {
  return openFillSession(compileForm(fields), context, undefined, () => ({
    ...context,
    now: "2027-03-01T18:20:00+13:00",
  }));
}

test("a time since the form was opened is not in the future", () => {
  const session = openEarlier([
    field("time", "seen", { constraint: { formula: ". <= now()" } }),
  ]);

  session.setAnswer("seen", "18:15");

  expect(session.field("seen").error).toBeUndefined();
});

test("an entry is stamped with the time at which it was added", () => {
  const session = openEarlier([
    field("section", "rounds", { repeat: {} }),
    field("time", "at", { default: { formula: "now()" } }),
  ]);

  session.addEntry("rounds");

  expect(session.field("rounds[0].at").answer).toBe("18:20");
});
