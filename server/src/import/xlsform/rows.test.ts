import { expect, test } from "vitest";
import { importSheets, importSurvey } from "../../../test/workbooks";

test("untidy sheet and column names, and curly quotes, are read as if clean", () => {
  const { field, row } = importSheets({
    Survey: [
      ["type ", " name", "Label", "Relevant"],
      ["text", "area", "Area"],
      [
        "text",
        "edge",
        "Edge protection",
        "${area} = ‘roof’ or ${area} = ‘deck'",
      ],
    ],
  });

  expect(field("edge")).toEqual({
    key: "edge",
    label: "Edge protection",
    type: "text",
    show_if: { formula: "${area} = 'roof' or ${area} = 'deck'" },
  });
  expect(row(3).outcome).toBe("imported");
});

test.each([
  ["string", { type: "text" }, "imported"],
  ["int", { type: "number", integer: true }, "imported"],
  ["geopoint", { type: "gps" }, "imported"],
  ["add image prompt", { type: "photo", max_items: 1 }, "imported"],
  ["select one from yn", { type: "choice" }, "imported"],
  ["Select All That Apply  yn", { type: "multichoice" }, "imported"],
  ["acknowledge", { options: [{ value: "OK", label: "OK" }] }, "imported"],
  ["barcode", { type: "text" }, "changed"],
  ["range", { type: "number", min: 1, max: 10 }, "changed"],
  ["rank yn", { type: "multichoice" }, "changed"],
  ["geoshape", { type: "gps" }, "changed"],
  ["select_one_from_file towns.csv", { type: "text" }, "changed"],
  ["hologram", { type: "text" }, "changed"],
])("the type %s becomes %j, and is listed as %s", (type, expected, outcome) => {
  const { field, row } = importSurvey(
    `type | name | label \n ${type} | q | Question`,
  );

  expect(field("q")).toMatchObject(expected);
  expect(row(2).outcome).toBe(outcome);
});

test("every row that holds anything is listed under its own number", () => {
  const { rows } = importSurvey(`
    type        | name  | label         | disabled
    deviceid    | phone
    begin group | g     | Ladder

    text        | old   | Old           | yes
                |       | Ask Sam first
    text        | tag   | Tag
    end group`);

  expect(rows.map(({ row, outcome }) => `${row} ${outcome}`)).toEqual([
    "1 skipped",
    "2 skipped",
    "3 imported",
    "5 skipped",
    "6 skipped",
    "7 imported",
    "8 imported",
  ]);
});

test("an .xls form with the oldest column names keeps its logic and messages", () => {
  const survey = `
    command | tag | caption | bind:required | bind:constraint | bind::jr:constraintMsg | required message
    integer | n   | Rungs   | true()        | . > 2           | Too few                | Count them`;

  expect(
    importSheets({ survey }, { bookType: "xls" }).field("n"),
  ).toMatchObject({
    label: "Rungs",
    required: true,
    required_message: "Count them",
    constraint: { formula: ". > 2", message: "Too few" },
  });
});

test("the default language is read, with another where it has a gap", () => {
  const { outline, optionLabels, notes, draft } = importSheets({
    survey: `
      type          | name | label::English (en) | label::Italiano (it)
      select_one yn | safe | Safe?               | Sicuro?
      text          | why  | Why?`,
    choices: `
      list name | value | label::English | label::Italiano
      yn        | yes   | Yes            | Sì`,
    settings: "form_title | default_language \n Ponteggi | it",
  });

  expect(draft.name).toBe("Ponteggi");
  expect(outline).toEqual(["choice: Sicuro?", "text: Why?"]);
  expect(optionLabels("safe")).toEqual(["Sì"]);
  expect(notes).toEqual([
    "The form is imported in Italiano (it). Left out: English (en).",
  ]);
});

test.each([
  [
    '<span style="color:red">**Stop**</span> &amp; look<br/>twice',
    "Stop & look\ntwice",
  ],
  ["## Is it _really_ dry?", "Is it really dry?"],
  [
    "# of bolts where a<b, 2*3*4 or <your name> in a_b_c ____",
    "# of bolts where a<b, 2*3*4 or <your name> in a_b_c ____",
  ],
])("the label %s reads %j", (label, plain) => {
  expect(
    importSurvey(`type | name | label \n text | q | ${label}`).field("q").label,
  ).toBe(plain);
});

test.each([
  ["text", "Bob's yard", `"Bob's yard"`],
  ["decimal", 3.7, "3.7"],
  ["date", new Date("2027-03-01T00:00Z"), "'2027-03-01'"],
  ["date", "2027-03-01", "'2027-03-01'"],
  ["date", "today() + 7", "today() + 7"],
  ["select_multiple yn", "yes no", "'yes no'"],
  ["select_one yn", "maybe", undefined],
])("on a %s, the default %j is the formula %s", (type, written, formula) => {
  const { field } = importSurvey([
    ["type", "name", "label", "default"],
    [type, "q", "Question", written],
  ]);

  expect(field("q").default?.formula).toBe(formula);
});

test("choices that are typed as numbers keep their names", () => {
  const { field } = importSurvey(
    "type | name | label \n select_one n | q | Lifts",
    [
      ["list_name", "name", "label"],
      ["n", 0, 0],
      ["n", -99, "Unknown"],
    ],
  );

  expect(field("q").options).toEqual([
    { value: "0", label: "0" },
    { value: "-99", label: "Unknown" },
  ]);
});

test("questions after a repeat go back to their group, outside the repeat", () => {
  const { outline } = importSurvey(`
    type         | name  | label
    begin_group  | fire  | Fire
    text         | zone  | Zone
    begin_repeat | units | Extinguisher
    begin_group  | body  | Body
    text         | tag   | Tag
    end_group
    end_repeat
    text         | alarm | Alarm
    end_group`);

  expect(outline).toEqual([
    "section: Fire",
    "text: Zone",
    "repeat: Extinguisher",
    "note: Body",
    "text: Tag",
    "section: Fire",
    "text: Alarm",
  ]);
});

test("a repeat inside a repeat is asked once, and its row says so", () => {
  const { outline, row } = importSurvey(`
    type         | name   | label
    begin repeat | rooms  | Room
    begin repeat | faults | Fault
    text         | what   | What
    end repeat
    end repeat`);

  expect(outline).toEqual(["repeat: Room", "note: Fault", "text: What"]);
  expect(row(3)).toMatchObject({
    outcome: "changed",
    logic_lost: true,
    reason: expect.stringContaining(
      "A repeat inside a repeat is not supported",
    ),
  });
});

test("Kobo's rating and matrix blocks are written out as questions", () => {
  const { outline } = importSurvey(
    `
    type             | name | label  | kobo--score-choices | kobo--matrix_list
    begin_score      | rate | Rate   | grade
    score__row       | tidy | Tidy
    end_score
    begin_kobomatrix | m    | Fleet  |                     | vehicle
    integer          | n    | Number
    end_kobomatrix`,
    "list_name | name | label \n grade | a | Good \n vehicle | car | Car \n vehicle | van | Van",
  );

  expect(outline).toEqual([
    "section: Rate",
    "choice: Tidy",
    "section: Fleet",
    "number: Car: Number",
    "number: Van: Number",
  ]);
});
