import { expect, test } from "vitest";
import { field, open, options } from "../../../../../core/test/form-engine";
import { columnsOf, filterBy } from "./choice-filter";

const yard = field("choice", "yard", { options: options("north", "south") });
const load = field("number", "load");

test.each([
  ["choice", "north"],
  ["multichoice", ["north"]],
])(
  "a filter by a %s offers the options that belong to its answer",
  (type, answer) => {
    const source = { ...yard, type };
    const gate = field("choice", "gate", {
      choice_filter: filterBy(source),
      options: [
        { value: "a", label: "A", attributes: { offered_for: "north" } },
        { value: "b", label: "B", attributes: { offered_for: "south" } },
      ],
    });

    const session = open([source, gate], { yard: answer });

    expect(session.field("gate").options).toMatchObject([{ value: "a" }]);
  },
);

test.each([
  ["Area = ${yard}", [{ name: "Area", source: yard }]],
  ["selected(${yard}, area)", [{ name: "area", source: yard }]],
  [
    "size > ${load} and ${yard} = area",
    [{ name: "size" }, { name: "area", source: yard }],
  ],
  ["contains(areas, ${yard})", [{ name: "areas" }]],
  ["name != ${yard}", []],
  ["area =", []],
])("the columns of the filter %s are found", (formula, columns) => {
  const gate = field("choice", "gate", { choice_filter: { formula } });

  expect(columnsOf(gate, [yard, load, gate])).toEqual(columns);
});
