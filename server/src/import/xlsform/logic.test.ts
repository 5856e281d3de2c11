import { expect, test } from "vitest";
import { errorsOf, open, submit } from "../../../../core/test/form-engine";
import { importSheets, importSurvey } from "../../../test/workbooks";

function shows(fields, key, values) {
  return open(fields, values).field(key).visible;
}

function offered(fields, key, values) {
  return open(fields, values)
    .field(key)
    .options.map(({ label }) => label);
}

const PLACES = `
  list_name | name | label      | site | floors
  site      | n    | North      |      | 3
  site      | s    | South      |      | 7
  gate      | main | North main | n
  gate      | main | South main | s
  gate      | rear | South rear | s`;

test("a condition that holds “multiline” leaves its question always shown, and its row says why", () => {
  const { field, row } = importSurvey(
    "type | name | label | relevant \n text | q | Notes | multiline",
  );

  expect(field("q")).toEqual({ key: "q", label: "Notes", type: "text" });
  expect(row(2)).toMatchObject({
    outcome: "changed",
    logic_lost: true,
    reason:
      "Its condition “multiline” is left out, so it is always shown. “multiline” is neither a ${question} nor a text in quotes.",
  });
});

test("an option's name without quotes is read as that option", () => {
  const { fields, row } = importSurvey(`
    type          | name | label | relevant
    select_one yn | leak | Leak?
    text          | what | What  | selected(\${leak}, yes)`);

  expect(shows(fields, "what", { leak: "yes" })).toBe(true);
  expect(shows(fields, "what", { leak: "no" })).toBe(false);
  expect(row(3).reason).toBe("The bare word yes is read as 'yes'.");
});

test("a group's condition reaches the questions inside it, and none after it", () => {
  const { fields } = importSurvey(`
    type        | name  | label | relevant
    integer     | n     | N
    begin group | outer | Outer | \${n} > 0
    begin group | inner | Inner | \${n} > 5
    text        | deep  | Deep  | \${n} = 1 or \${n} = 9
    end group
    end group
    text        | after | After`);

  expect(shows(fields, "deep", { n: 9 })).toBe(true);
  expect(shows(fields, "deep", { n: 1 })).toBe(false);
  expect(shows(fields, "after", { n: 0 })).toBe(true);
});

test("logic that rests on a lost calculation is lost too, and its question is shown and optional", () => {
  const { fields, rows } = importSurvey(`
    type      | name  | label          | calculation                | relevant      | required
    calculate | age   |                | pulldata('a', 'b', 'c', 1)
    calculate | old   |                | \${age} > 10
    text      | proof | Proof \${age}  |                            | \${old}       | yes`);

  expect(fields).toEqual([{ key: "proof", label: "Proof …", type: "text" }]);
  expect(rows.filter((row) => row.logic_lost).map(({ row }) => row)).toEqual([
    2, 3, 4,
  ]);
});

test("once a select is typed instead, a condition may ask only whether it was answered", () => {
  const { field, row } = importSurvey(`
    type                       | name | label | relevant
    select_one_from_file t.csv | town | Town
    text                       | a    | A     | \${town} = 't17'
    text                       | b    | B     | \${town} != ''`);

  expect(field("a").show_if).toBeUndefined();
  expect(row(3).logic_lost).toBe(true);
  expect(field("b").show_if).toEqual({ formula: "${town} != ''" });
});

test("a name that two groups use means the question in the same group", () => {
  const { field } = importSurvey(`
    type          | name | label | relevant
    begin group   | a    | A
    select_one yn | ok   | OK?
    end group
    begin group   | b    | B
    select_one yn | ok   | OK?
    text          | why  | Why?  | \${ok} = 'no'
    end group`);

  expect(field("why").show_if).toEqual({ formula: "${ok_2} = 'no'" });
});

test("a circle of conditions loses only the one that reads ahead", () => {
  const { field, row } = importSurvey(`
    type | name | label | relevant
    text | a    | A     | \${b} = ''
    text | b    | B     | \${a} = ''`);

  expect(row(2).logic_lost).toBe(true);
  expect(field("b").show_if).toEqual({ formula: "${a} = ''" });
});

test("a metadata row that a formula reads is calculated", () => {
  const { fields } = importSurvey(`
    type  | name  | label  | constraint
    today | day
    date  | seen  | Tested | . <= \${day}`);

  expect(errorsOf(fields, { seen: "2027-03-01" })).toEqual({});
  expect(errorsOf(fields, { seen: "2027-03-02" })).toEqual({
    seen: "This answer is not allowed.",
  });
});

test("formulas read a date-time's two questions as one moment", () => {
  const { fields } = importSurvey(`
    type      | name  | label | constraint    | calculation
    dateTime  | from  | From
    dateTime  | to    | To    | . > \${from}
    calculate | hours |       |               | round((\${to} - \${from}) * 24, 1)`);
  const day = { from: "2027-03-01", from_time: "08:00", to: "2027-03-01" };

  expect(submit(fields, { ...day, to_time: "09:30" }).values.hours).toBe(1.5);
  expect(errorsOf(fields, { ...day, to_time: "07:00" })).toEqual({
    to: "This answer is not allowed.",
  });
});

test("external choices are filtered, and options that share a name still match a condition", () => {
  const { fields } = importSheets({
    survey: `
      type                     | name  | label | choice_filter  | relevant
      select_one site          | site  | Site
      select_one_external gate | gate  | Gate  | site=\${site}
      text                     | guard | Guard |                | \${gate} = 'main'`,
    external_choices: PLACES,
  });

  expect(offered(fields, "gate", { site: "s" })).toEqual([
    "South main",
    "South rear",
  ]);
  expect(shows(fields, "guard", { site: "s", gate: "main_2" })).toBe(true);
});

test("a filter on a column that the list lacks is left out, so that options are still offered", () => {
  const { fields, row } = importSurvey(
    "type | name | label | choice_filter \n select_one yn | q | Q | zone = 'a'",
  );

  expect(offered(fields, "q")).toEqual(["Yes", "No"]);
  expect(row(2).logic_lost).toBe(true);
});

test("a look-up of the chosen option's column is kept", () => {
  const { fields } = importSurvey(
    `
    type            | name   | label | calculation
    select_one site | site   | Site
    calculate       | floors |       | instance('site')/root/item[name=\${site}]/floors + 0`,
    PLACES,
  );

  expect(submit(fields, { site: "s" }).values.floors).toBe(7);
});

test("or_other adds an option, and a text that shows when it is chosen", () => {
  const { fields } = importSurvey(
    "type | name | label \n select_multiple yn or_other | q | Q",
  );

  expect(offered(fields, "q")).toEqual(["Yes", "No", "Other"]);
  expect(shows(fields, "q_other", { q: ["no", "other"] })).toBe(true);
  expect(shows(fields, "q_other", { q: ["no"] })).toBe(false);
});

test("a repeat keeps its count", () => {
  const { field } = importSurvey(`
    type         | name | label | repeat_count
    integer      | n    | N
    begin repeat | crew | Crew  | \${n}
    text         | who  | Who
    end repeat`);

  expect(field("crew").repeat).toEqual({ count: { formula: "${n}" } });
});

test("a required note stops the form only while its condition holds", () => {
  const { fields } = importSurvey(`
    type    | name | label    | relevant   | required
    integer | n    | Load
    note    | over | Too much | \${n} > 9  | yes`);

  expect(errorsOf(fields, { n: 9 })).toEqual({});
  expect(errorsOf(fields, { n: 10 })).toEqual({
    over: "The form cannot be submitted while this shows.",
  });
});

test("rows that are required but cannot be answered do not block a submission", () => {
  const { fields } = importSurvey(`
    type          | name  | label   | required | read_only | appearance
    note          | hello | Welcome | yes
    text          | fixed | Fixed   | yes      | yes
    select_one yn | head  | Table   | yes      |           | label`);

  expect(errorsOf(fields, {})).toEqual({});
});

test("a formula that counts a repeat with nothing left in it is lost", () => {
  const { outline, row } = importSurvey(`
    type         | name | label | relevant
    begin repeat | kits | Kit
    end repeat
    text         | q    | Q     | count(\${kits}) > 0`);

  expect(outline).toEqual(["text: Q"]);
  expect(row(4).logic_lost).toBe(true);
});

test("logic on a kind of row that has no use for it is reported", () => {
  const { row } = importSurvey(
    "type | name | label | choice_filter \n text | q | Q | a = 1",
  );

  expect(row(2).reason).toBe(
    "Its choice_filter cell has no effect on this kind of row.",
  );
});

test("an option that Excel took for a truth value keeps its capitals", () => {
  const { fields } = importSurvey(
    `type          | name | label | relevant
     select_one tf | leak | Leak?
     text          | what | What  | \${leak} = 'TRUE'`,
    [
      ["list_name", "name", "label"],
      ["tf", true, "Yes"],
    ],
  );

  expect(shows(fields, "what", { leak: fields[0].options[0].value })).toBe(
    true,
  );
});

test("a test of whether a select has any answer is kept when the select becomes text", () => {
  const { fields } = importSurvey(`
    type                           | name | label | relevant
    select_one_from_file towns.csv | town | Town
    text                           | road | Road  | string-length(\${town}) > 0`);

  expect(shows(fields, "road", {})).toBe(false);
});

test("a circle through an option's label loses its calculation, not the form", () => {
  const { row } = importSurvey(
    `type         | name  | label | relevant        | calculation
     select_one l | pick  | Pick
     calculate    | named |       |                 | jr:choice-name(\${pick}, '\${pick}')
     text         | other | Other | \${named} != ''`,
    "list_name | name | label \n l | a | ${other}",
  );

  expect(row(3).logic_lost).toBe(true);
});

test("a formula in another tool's own column is reported as lost", () => {
  const { row } = importSurvey(
    "type | name | label | body::esri:visible \n text | a | A \n text | b | B | ${a} = 'x'",
  );

  expect(row(3).logic_lost).toBe(true);
});

test("a choice filter can read a column that is named title", () => {
  const { fields } = importSurvey(
    "type | name | label | choice_filter \n select_one l | who | Who | title = 'dr'",
    "list_name | name | label | title \n l | a | Ann | dr \n l | b | Bob | mr",
  );

  expect(offered(fields, "who", {})).toEqual(["Ann"]);
});
