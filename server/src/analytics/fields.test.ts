import { expect, test } from "vitest";
import { templateWith } from "../../test/analytics";
import { serverForFile } from "../../test/harness";

const server = await serverForFile();

const field = (key, type, details = {}) => ({
  key,
  label: key,
  type,
  ...details,
});
const options = (...values) => values.map((value) => ({ value, label: value }));
const check = (key) =>
  field(key, "choice", {
    options: [
      { value: "pass", label: "Pass" },
      { value: "fail", label: "Fail", finding: true },
    ],
  });
const repeat = (key) => field(key, "section", { repeat: {} });
const byLabel = ({ counts }) =>
  Object.fromEntries(counts.map(({ label, count }) => [label, count]));

async function histogramOf(numbers) {
  const template = await templateWith(server, [field("n", "number")]);
  await template.sendAll(numbers.map((n) => ({ n })));
  return template.field("n");
}

test("a choice has a count for each option, also one that nobody chose", async () => {
  const template = await templateWith(server, [check("rail")]);
  await template.sendAll([{ rail: "pass" }, { rail: "pass" }, {}]);

  expect((await template.field("rail")).counts).toEqual([
    { value: "pass", label: "Pass", count: 2 },
    { value: "fail", label: "Fail", count: 0, finding: true },
  ]);
});

test("a multichoice counts each tick, and each answer once", async () => {
  const template = await templateWith(server, [
    field("ppe", "multichoice", { options: options("hat", "boots", "mask") }),
  ]);
  await template.sendAll([{ ppe: ["hat", "boots"] }, { ppe: ["hat"] }]);

  const ppe = await template.field("ppe");

  expect(byLabel(ppe)).toEqual({ hat: 2, boots: 1, mask: 0 });
  expect(ppe.answered).toBe(2);
});

test("No is counted, and a blank is not", async () => {
  const template = await templateWith(server, [field("leak", "yesno")]);
  await template.sendAll([
    { leak: true },
    { leak: false },
    { leak: false },
    {},
  ]);

  expect((await template.field("leak")).counts).toEqual([
    { value: true, label: "Yes", count: 1 },
    { value: false, label: "No", count: 2 },
  ]);
});

test("two answers of 12 and one blank make one bin with a count of 2", async () => {
  const { bins } = await histogramOf([12, 12, undefined]);

  expect(bins).toEqual([{ from: 12, to: 13, count: 2 }]);
});

test("a number has its count, minimum, mean and maximum", async () => {
  expect(await histogramOf([-0.1, 0.2, 0.8])).toMatchObject({
    answered: 3,
    min: -0.1,
    mean: 0.3,
    max: 0.8,
  });
});

test("an answer on an edge is in the bin that starts there", async () => {
  expect((await histogramOf([0.1, 0.3, 0.3])).bins).toEqual([
    { from: 0.1, to: 0.2, count: 1 },
    { from: 0.2, to: 0.3, count: 0 },
    { from: 0.3, to: 0.4, count: 2 },
  ]);
});

test.each([
  ["largest", [-Number.MAX_VALUE, Number.MAX_VALUE, Number.MAX_VALUE]],
  ["smallest", [0, 0, Number.MIN_VALUE]],
])("the %s numbers there are all fall in a bin", async (_kind, numbers) => {
  const { bins } = await histogramOf(numbers);

  expect(bins.reduce((sum, bin) => sum + bin.count, 0)).toBe(3);
});

test("a number that nobody answered has no bins", async () => {
  expect(await histogramOf([])).toMatchObject({ answered: 0, bins: [] });
});

test("a calculation is charted if it is shown and gives numbers", async () => {
  const template = await templateWith(server, [
    field("sum", "calculated", { formula: "1 + 1" }),
    field("word", "calculated", { formula: "'two'" }),
    field("step", "calculated", { formula: "2", label: "" }),
    field("name", "text"),
  ]);
  await template.send({});

  expect((await template.analytics()).fields).toMatchObject([
    { key: "sum", mean: 2 },
  ]);
});

test("each entry of each repeat counts", async () => {
  const template = await templateWith(server, [
    repeat("ladders"),
    check("rungs"),
    repeat("tanks"),
    check("valve"),
  ]);
  await template.send({
    ladders: [{ rungs: "fail" }, { rungs: "fail" }, { rungs: "pass" }],
    tanks: [{ valve: "pass" }],
  });

  expect((await template.analytics()).fields).toMatchObject([
    { key: "rungs", section: "ladders", answered: 3, findings: 2 },
    { key: "valve", section: "tanks", answered: 1, findings: 0 },
  ]);
});

test("a question that moved into a repeat keeps its earlier answers", async () => {
  const template = await templateWith(server, [field("bar", "number")]);
  await template.send({ bar: 1 });
  await template.republish([repeat("tanks"), field("bar", "number")]);
  await template.send({ tanks: [{ bar: 2 }, { bar: 6 }] });

  expect(await template.field("bar")).toMatchObject({ answered: 3, mean: 3 });
});

test("a section that starts to repeat keeps its earlier answers", async () => {
  const bar = field("bar", "number");
  const template = await templateWith(server, [field("tanks", "section"), bar]);
  await template.send({ bar: 1 });
  await template.republish([repeat("tanks"), bar]);

  expect(await template.field("bar")).toMatchObject({ answered: 1 });
});

test("a section that stops repeating keeps its earlier entries", async () => {
  const bar = field("bar", "number");
  const template = await templateWith(server, [repeat("tanks"), bar]);
  await template.send({ tanks: [{ bar: 2 }, { bar: 6 }] });
  await template.republish([field("tanks", "section"), bar]);

  expect(await template.field("bar")).toMatchObject({ answered: 2 });
});

test("a removed question keeps its counts", async () => {
  const template = await templateWith(server, [check("rail")]);
  await template.send({ rail: "fail" });
  await template.republish([check("ties")]);

  expect(await template.field("rail")).toMatchObject({
    removed: true,
    answered: 1,
  });
});

test("a removed option keeps its count, and a renamed one has its latest label", async () => {
  const fuel = (list) => [field("fuel", "choice", { options: list })];
  const template = await templateWith(server, fuel(options("coal", "lpg")));
  await template.sendAll([{ fuel: "coal" }, { fuel: "lpg" }]);
  await template.republish(fuel([{ value: "lpg", label: "Gas" }]));
  await template.send({ fuel: "lpg" });

  expect(byLabel(await template.field("fuel"))).toEqual({ Gas: 2, coal: 1 });
});

test("a reading is a finding by the range of its own version", async () => {
  const noise = (max) => [field("db", "number", { acceptable: { max } })];
  const template = await templateWith(server, noise(90));
  await template.send({ db: 85 });
  await template.republish(noise(80));
  await template.send({ db: 85 });

  expect((await template.field("db")).findings).toBe(1);
});

test("a label shows a gap where the form shows an answer", async () => {
  const template = await templateWith(server, [
    field("name", "text"),
    field("trained", "yesno", { label: "Is ${name} trained?" }),
  ]);

  expect((await template.field("trained")).label).toBe("Is … trained?");
});

test.each([`it's "a\\b"; -- $1`, "0", "NULL", "é".repeat(200)])(
  "the key and option %s are only text",
  async (text) => {
    const template = await templateWith(server, [
      field(text, "choice", { options: options(text) }),
    ]);
    await template.send({ [text]: text });

    expect((await template.field(text)).counts[0].count).toBe(1);
  },
);

test.each([
  ["number", 7],
  ["yesno", true],
])("a form of 2,000 %s fields is counted", async (type, answer) => {
  const keys = Array.from({ length: 2000 }, (_, index) => `q${index}`);
  const template = await templateWith(
    server,
    keys.map((key) => field(key, type)),
  );
  await template.send(Object.fromEntries(keys.map((key) => [key, answer])));

  const { fields } = await template.analytics();

  expect(fields.filter(({ answered }) => answered === 1)).toHaveLength(2000);
});
