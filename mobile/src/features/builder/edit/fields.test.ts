import { describe, expect, test } from "vitest";
import { conditionText, deletionText } from "./describe";
import { kindOf, newField, withKind } from "./field-kinds";
import { copiesOf, moveField, placesFor, restoreField } from "./fields";
import { keyMaker, lastingKeys } from "./keys";
import { addOptions, changeOption, moveOption, newLabels } from "./options";
import { renameKeys } from "./references";
import { ruleOn, tappableRules } from "./rules";

const text = (key, more = {}) => ({ key, label: key, type: "text", ...more });
const section = (key) => ({ key, label: key, type: "section" });
const keysOf = (fields) => fields.map(({ key }) => key);
const publishedAs = (key) => [{ key, type: "text", values: [] }];

describe("a new field's key", () => {
  const settleKeys = (fields, published) =>
    renameKeys(fields, lastingKeys(fields, published));
  const labelled = (label) => newField("number", keyMaker([], [])(""), label);

  test("is made from its label", () => {
    expect(keysOf(settleKeys([labelled("Depth (m)")], []))).toEqual([
      "depth_m",
    ]);
  });

  test("is never one that an earlier version had", () => {
    expect(
      keysOf(settleKeys([labelled("Depth")], publishedAs("depth"))),
    ).toEqual(["depth_2"]);
  });

  test("is not one that a condition on a deleted field still names", () => {
    const orphan = text("why", { show_if: { key: "depth", equals: 1 } });

    expect(keyMaker([orphan], [])("Depth")).toBe("depth_2");
  });

  test("stays when the label changes again", () => {
    const [settled] = settleKeys([labelled("Depth")], []);

    expect(keysOf(settleKeys([{ ...settled, label: "Width" }], []))).toEqual([
      "depth",
    ]);
  });

  test("stays if it was published without a label", () => {
    expect(
      keysOf(settleKeys([labelled("Total")], publishedAs("_new_1"))),
    ).toEqual(["_new_1"]);
  });

  test("is followed by a formula that named the field before it had a label", () => {
    const twice = text("twice", {
      type: "calculated",
      formula: "${_new_1} * 2",
    });

    expect(settleKeys([labelled("Depth"), twice], [])[1].formula).toBe(
      "${depth} * 2",
    );
  });
});

describe("moving", () => {
  const form = [section("A"), text("a1"), text("a2"), section("B"), text("b1")];

  test.each([
    ["a field up", 2, 1, ["A", "a2", "a1", "B", "b1"]],
    ["a field into the next section", 1, 4, ["A", "a2", "B", "a1", "b1"]],
    ["a section down takes its fields", 0, 5, ["B", "b1", "A", "a1", "a2"]],
    ["a section up takes its fields", 3, 0, ["B", "b1", "A", "a1", "a2"]],
  ])("%s", (_name, index, place, keys) => {
    expect(keysOf(moveField(form, index, place))).toEqual(keys);
  });

  test("offers a field every place but its own", () => {
    expect(placesFor(form, 1)).toEqual([0, 3, 4, 5]);
  });

  test("offers a section no place inside another", () => {
    expect(placesFor(form, 3)).toEqual([0]);
  });
});

test("conditions inside a duplicated section follow the copies", () => {
  const form = [
    text("site"),
    section("Pump"),
    text("leak"),
    text("where", {
      show_if: { key: "leak", equals: "yes" },
      required: { formula: "${leak} = ${site}" },
    }),
  ];

  expect(copiesOf(form, 1, keyMaker(form, []))[2]).toMatchObject({
    key: "where_2",
    show_if: { key: "leak_2", equals: "yes" },
    required: { formula: "${leak_2} = ${site}" },
  });
});

describe("deleting", () => {
  test.each([
    ["a condition", { show_if: { key: "seal", equals: "x" } }],
    ["a half-written formula", { formula: "${seal} +" }],
    [
      "a path",
      { type: "calculated", formula: "count(${kits}[seal = 'fail'])" },
    ],
    ["a hint", { hint: "As on ${seal}" }],
  ])("names a field that needs the deleted one in %s", (_name, more) => {
    const form = [
      text("seal"),
      text("why", { type: "calculated", ...more }),
      text("other"),
    ];

    expect(deletionText(form, form[0])).toBe(
      "Deleted “seal”. “why” depends on it.",
    );
  });

  test("is undone under a new key if the old one was taken meanwhile", () => {
    const form = [text("seal")];

    expect(
      keysOf(restoreField(form, 0, text("seal"), keyMaker(form, []))),
    ).toEqual(["seal_2", "seal"]);
  });
});

describe("changing a field's type", () => {
  test("drops the old type's rules and keeps the rest", () => {
    const field = text("tag", {
      regex: "\\d+",
      hint: "On the plate",
      required: true,
    });

    expect(withKind(field, "number")).toEqual({
      key: "tag",
      label: "tag",
      type: "number",
      hint: "On the plate",
      required: true,
    });
  });

  test("from one choice to several keeps the options", () => {
    const options = [{ value: "a", label: "A" }];

    expect(
      withKind(text("pick", { type: "choice", options }), "multichoice")
        .options,
    ).toEqual(options);
  });

  test("to a check gives Pass, Fail and N/A", () => {
    expect(kindOf(withKind(text("rail"), "check"))).toBe("check");
  });
});

describe("an option", () => {
  const clay = {
    value: "clay",
    label: "Clay",
    attributes: { region: "north" },
  };
  const sand = { value: "sand", label: "Sand" };

  test("keeps its value and attributes when it is renamed", () => {
    expect(changeOption([clay], 0, { label: "Stiff clay" })).toEqual([
      { ...clay, label: "Stiff clay" },
    ]);
  });

  test("never takes a value that an earlier version had", () => {
    expect(addOptions([], ["Clay"], ["clay"])).toEqual([
      { value: "clay_2", label: "Clay" },
    ]);
  });

  test("is not added twice", () => {
    expect(newLabels([clay], ["CLAY", "Sand", "sand"])).toEqual(["Sand"]);
  });

  test("moves to a position", () => {
    expect(moveOption([clay, sand], 0, 1)).toEqual([sand, clay]);
  });
});

describe("a condition", () => {
  const rail = newField("check", "rail", "Guard rail");

  test("on a check starts as “is Fail”", () => {
    expect(ruleOn(rail)).toEqual({ key: "rail", test: "is", value: "fail" });
  });

  test("is told with labels, not keys", () => {
    const depth = newField("number", "depth", "Depth");

    expect(
      conditionText({ formula: "${rail} = 'fail' or ${depth} > 2" }, [
        rail,
        depth,
      ]),
    ).toBe("“Guard rail” is Fail or “Depth” is above 2");
  });

  test("that tests for an empty answer is edited as a formula", () => {
    expect(tappableRules({ formula: "${rail} = ''" })).toBeUndefined();
  });
});
