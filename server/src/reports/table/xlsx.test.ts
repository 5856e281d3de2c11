import { read, utils } from "@e965/xlsx";
import { beforeAll, describe, expect, test } from "vitest";
import { serverForFile } from "../../../test/harness";
import { CHECK, NUMBER, REPEAT, sceneWith, TEXT } from "../../../test/reports";

const server = await serverForFile();

const DATE = { key: "date", label: "Date", type: "date" };
const BUILT = { key: "built", label: "Built", type: "date" };
const TIME = { key: "time", label: "Time", type: "time" };
const NEXT = {
  key: "next",
  label: "Next",
  type: "calculated",
  formula: "date(${date} + 1)",
};

async function workbookOf(scene) {
  const { Sheets, SheetNames } = read(await scene.file("xlsx"));
  return {
    Sheets,
    SheetNames,
    rowsOf: (name) => utils.sheet_to_json(Sheets[name]),
  };
}

describe("cells", () => {
  let sheet;
  beforeAll(async () => {
    const scene = await sceneWith(server, [
      TEXT,
      NUMBER,
      DATE,
      TIME,
      BUILT,
      NEXT,
    ]);
    await scene.submit({
      text: "=2+3",
      number: -4.5,
      date: "2027-03-01",
      time: "18:00",
      built: "1850-06-01",
    });
    sheet = (await workbookOf(scene)).Sheets.Submissions;
  });

  test("text that looks like a formula stays text", () => {
    expect(sheet.E2).toMatchObject({ t: "s", v: "=2+3" });
    expect(sheet.E2.f).toBeUndefined();
  });

  test("a number is a number", () => {
    expect(sheet.F2).toMatchObject({ t: "n", v: -4.5 });
  });

  test("a date is a date", () => {
    expect(sheet.G2).toMatchObject({ v: 46447, w: "2027-03-01" });
  });

  test("a calculated date is a date", () => {
    expect(sheet.J2).toMatchObject({ t: "n", w: "2027-03-02" });
  });

  test("a time is a time", () => {
    expect(sheet.H2).toMatchObject({ v: 0.75, w: "18:00" });
  });

  test("a date before Excel's calendar begins is text", () => {
    expect(sheet.I2).toMatchObject({ t: "s", v: "1850-06-01" });
  });
});

test("a repeating section has a sheet with a row for each entry", async () => {
  const scene = await sceneWith(server, [REPEAT, NUMBER]);
  const { id } = await scene.submit({ units: [{ number: 6 }, { number: 9 }] });

  expect((await workbookOf(scene)).rowsOf("Units")).toMatchObject([
    { submission_id: id, entry: 1, Number: 6 },
    { submission_id: id, entry: 2, Number: 9 },
  ]);
});

test("a question that moved into a repeating section keeps its answers on both sheets", async () => {
  const scene = await sceneWith(server, [NUMBER]);
  await scene.submit({ number: 1 });
  await scene.republish([REPEAT, NUMBER]);
  await scene.submit({ units: [{ number: 2 }] });

  const { rowsOf } = await workbookOf(scene);

  expect(rowsOf("Submissions")[0].Number).toBe(1);
  expect(rowsOf("Units")[0].Number).toBe(2);
});

test("a section that no longer repeats keeps the sheet of its entries", async () => {
  const scene = await sceneWith(server, [REPEAT, NUMBER]);
  await scene.submit({ units: [{ number: 2 }] });
  await scene.republish([{ ...REPEAT, repeat: undefined }, NUMBER]);

  const { rowsOf } = await workbookOf(scene);

  expect(rowsOf("Units")).toMatchObject([{ Number: 2 }]);
});

test("sheets get names that Excel accepts", async () => {
  const labels = [
    "History",
    "submissions",
    "Ladders: [A/B]?",
    "Fire extinguishers on the upper floors",
  ];
  const fields = labels.flatMap((label, n) => [
    { ...REPEAT, key: `r${n}`, label },
    { ...TEXT, key: `t${n}` },
  ]);

  const { SheetNames } = await workbookOf(await sceneWith(server, fields));

  expect(SheetNames.slice(1, -1)).toEqual([
    "History 2",
    "submissions 2",
    "Ladders A B",
    "Fire extinguishers on the uppe…",
  ]);
});

test("notes that overflow one cell are cut there, and are whole on their own sheet", async () => {
  const keys = ["a", "b", "c", "d"];
  const scene = await sceneWith(
    server,
    keys.map((key) => ({ ...CHECK, key })),
  );
  const remarks = Object.fromEntries(
    keys.map((key) => [key, { note: key.repeat(10_000) }]),
  );
  await scene.submit(
    { a: "fail", b: "fail", c: "fail", d: "fail" },
    { remarks },
  );

  const { rowsOf } = await workbookOf(scene);

  expect(rowsOf("Submissions")[0].notes).toHaveLength(32_767);
  expect(rowsOf("Findings and notes")[3].note).toHaveLength(10_000);
});
