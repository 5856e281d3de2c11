import { expect, test, vi } from "vitest";
import {
  check,
  context,
  field,
  open,
  PHOTO,
  reopen,
} from "../../../test/form-engine";

const ifYes = (key) => ({ show_if: { key, equals: true } });

const chain = [
  field("yesno", "a"),
  field("yesno", "b", ifYes("a")),
  field("text", "c", { required: true, ...ifYes("b") }),
];

const places = [
  field("text", "region"),
  field("choice", "site", {
    choice_filter: { formula: "region = ${region}" },
    options: [
      { value: "dock", label: "Dock", attributes: { region: "north" } },
      { value: "yard", label: "Yard", attributes: { region: "south" } },
    ],
  }),
];

test("hiding a field hides those that depend on it, and only what shows is saved", () => {
  const session = open(chain, { a: true, b: true, c: "Loose" });

  session.setAnswer("a", false);

  expect([session.field("b").visible, session.field("c").visible]).toEqual([
    false,
    false,
  ]);
  expect(session.finish(context).values).toEqual({ a: false });
});

test("a hidden answer stays in the draft, and comes back with its field", () => {
  const before = open(chain, { a: true, b: true, c: "Loose" });
  before.setAnswer("a", false);
  const session = reopen(chain, before);

  session.setAnswer("a", true);

  expect(session.finish(context).values).toEqual({
    a: true,
    b: true,
    c: "Loose",
  });
});

test("a hidden field's photos and remark are not submitted", () => {
  const session = open([field("yesno", "a"), field("photo", "p", ifYes("a"))], {
    a: true,
    p: ["one"],
  });
  session.setRemark("p", { note: "Cracked", photos: [PHOTO] });

  session.setAnswer("a", false);

  const { media, remarks } = session.finish(context);
  expect({ media, remarks }).toEqual({ media: [], remarks: {} });
});

test("a change is told only to its field and to those that it alters", () => {
  const session = open(chain);
  const told = [];
  chain.forEach(({ key }) => {
    session.field(key);
    session.subscribeToField(key, () => told.push(key));
  });

  session.setAnswer("a", true);

  expect(told).toEqual(["a", "b"]);
});

test("a further keystroke leaves the summary and the pages as the same objects", () => {
  const session = open(chain, { a: true, b: true, c: "L" });
  const [summary, pages] = [session.summary(), session.pages()];

  session.setAnswer("c", "Lo");

  expect(session.summary()).toBe(summary);
  expect(session.pages()).toBe(pages);
});

test("a change runs no formula that does not depend on it", () => {
  const session = open([
    field("text", "a"),
    field("calculated", "day", { formula: "today()" }),
  ]);
  using today = vi.spyOn(context, "today", "get");

  session.setAnswer("a", "x");

  expect(today).not.toHaveBeenCalled();
});

test("a chain of 2,000 calculations, each reading the next, follows a change", () => {
  const steps = Array.from({ length: 1999 }, (_, index) =>
    field("calculated", `n${index}`, { formula: `\${n${index + 1}} + 1` }),
  );
  const session = open([...steps, field("number", "n1999")]);

  session.setAnswer("n1999", 1);

  expect(session.field("n0").answer).toBe(2000);
});

test("a label follows the answer that it names", () => {
  const session = open([
    check("rail"),
    field("note", "n", { label: "Rail: ${rail}" }),
  ]);

  session.setAnswer("rail", "fail");

  expect(session.field("n").label).toBe("Rail: Fail");
});

test("an answer out of range stays in its field, with the error", () => {
  const session = open([field("number", "n", { max: 100 })]);

  session.setAnswer("n", 150);

  expect(session.field("n")).toMatchObject({
    answer: 150,
    error: "Enter 100 or less.",
    errorKind: "invalid",
  });
});

test("text that is no number survives a restart and blocks submitting", () => {
  const form = [field("number", "n")];
  const before = open(form, { n: 12 });
  before.setUnread("n", { text: "12abc", message: "Write a number." });

  const session = reopen(form, before);

  expect(session.field("n")).toMatchObject({
    answer: undefined,
    unreadText: "12abc",
  });
  expect(session.finish(context)).toEqual({
    ok: false,
    errors: { n: "Write a number." },
  });
});

test("a filter narrows the options", () => {
  expect(open(places, { region: "south" }).field("site").options).toMatchObject(
    [{ value: "yard" }],
  );
});

test("a choice that is no longer offered is not submitted", () => {
  const session = open(places, { region: "north", site: "dock" });

  session.setAnswer("region", "south");

  expect(session.finish(context).values).toEqual({ region: "south" });
});

test("a new form gets its defaults, each in its field's type", () => {
  const session = open([
    field("date", "due", { default: { formula: "today() + 7" } }),
    field("time", "at", { default: { formula: "now()" } }),
    field("yesno", "safe", { default: { formula: "'no'" } }),
  ]);

  expect(session.draft().values).toEqual({
    due: "2027-03-08",
    at: "18:00",
    safe: false,
  });
});

test("a default that was cleared does not come back", () => {
  const form = [field("number", "n", { default: { formula: "3" } })];
  const session = open(form);

  session.setAnswer("n", undefined);

  expect(reopen(form, session).draft().values).toEqual({});
});

test("a random number stays the same through a restart and submitting", () => {
  const form = [field("calculated", "draw", { formula: "random()" })];
  const session = open(form);

  expect(reopen(form, session).finish(context).values.draw).toBe(
    session.field("draw").answer,
  );
});

test("at submit now() moves on, and once(now()) does not", () => {
  const session = open([
    field("calculated", "start", { formula: "once(now())" }),
    field("calculated", "end", { formula: "now()" }),
  ]);

  expect(
    session.finish({ ...context, now: "2027-03-01T19:00:00+13:00" }).values,
  ).toEqual({
    start: "2027-03-01T18:00:00+13:00",
    end: "2027-03-01T19:00:00+13:00",
  });
});

test("an answer that stops being valid at midnight shows its error at submit", () => {
  const constraint = { formula: ". >= today()", message: "Not in the past." };
  const session = open([field("date", "due", { constraint })], {
    due: "2027-03-01",
  });

  const result = session.finish({ ...context, today: "2027-03-02" });

  expect(result.ok).toBe(false);
  expect(session.field("due").error).toBe("Not in the past.");
});

test("the summary counts what shows, and points at the first problem", () => {
  const session = open([
    check("a"),
    field("section", "s"),
    check("b", { required: true }),
    check("c", { required: true }),
  ]);

  session.setAnswer("a", "fail");

  expect(session.summary()).toMatchObject({
    problems: 2,
    nextProblem: { path: "b", page: 1 },
    answered: 1,
    total: 3,
    findings: 1,
    score: { earned: 0, possible: 1 },
    pages: [{ problems: 0 }, { problems: 2, score: null }],
  });
});

test("a page whose fields are all hidden is hidden", () => {
  const session = open(
    [
      field("yesno", "a"),
      field("section", "s"),
      field("text", "b", ifYes("a")),
    ],
    { a: true },
  );

  session.setAnswer("a", false);

  expect(session.pages().map((page) => page.visible)).toEqual([true, false]);
});

test("a half-built form with a cycle and a bad formula can still be previewed", () => {
  const session = open([
    field("number", "n", { show_if: { formula: "((" } }),
    field("calculated", "x", { formula: "coalesce(${y}, 0) + ${n}" }),
    field("calculated", "y", { formula: "${x} + 1" }),
  ]);

  session.setAnswer("n", 1);

  expect(session.field("y").answer).toBe(2);
});
