import fc from "fast-check";
import { expect, test } from "vitest";
import { context, reopen, throughJson } from "../../../test/form-engine";
import { anyFilling, fillIn, pathsOf } from "../../../test/random-forms";
import { checkSubmission } from "../check-submission";
import { compileForm } from "../compile";

const RUNS = { seed: 1, numRuns: 500 };

function everythingShown(session) {
  return {
    pages: session.pages().map(withoutEntryIds),
    summary: session.summary(),
    fields: pathsOf(session).map(session.field),
  };
}

function withoutEntryIds({ repeat, ...page }) {
  return {
    ...page,
    ...repeat,
    entries: repeat?.entries.map(({ paths }) => paths),
  };
}

test("after any edits, a session shows what a fresh evaluation of its draft shows", () => {
  fc.assert(
    fc.property(anyFilling, (filling) => {
      const session = fillIn(filling);

      expect(everythingShown(session)).toEqual(
        everythingShown(reopen(filling.fields, session)),
      );
    }),
    RUNS,
  );
});

test("whatever shows no problem on the phone, the server accepts unchanged and scores alike", () => {
  const nextMorning = {
    ...context,
    today: "2027-03-02",
    now: "2027-03-02T06:00:00+13:00",
  };

  fc.assert(
    fc.property(anyFilling, (filling) => {
      const session = fillIn(filling);
      const sent = session.finish(nextMorning);
      const { problems, score, findings } = session.summary();
      fc.pre(problems === 0);

      const stored = checkSubmission(
        compileForm(filling.fields),
        throughJson(sent),
        nextMorning,
      );

      expect(stored).toMatchObject({ ok: true, score });
      expect(stored.findings).toHaveLength(findings);
      expect(stored).toEqual(sent);
    }),
    RUNS,
  );
});
