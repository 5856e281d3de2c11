import { expect, test } from "vitest";
import { ok, refusalOf, serverForFile } from "../../test/harness";
import { workbook } from "../../test/workbooks";

const server = await serverForFile();

const PATH = "/templates/import?filename=van_checks.xlsx";
const DAILY = "Item | Yes | No \n Horn works";
const TWO_SHEETS = workbook({
  Daily: DAILY,
  Weekly: "Item | Yes | No \n Oil is topped up",
});

test("an import makes a draft that publishes as it stands, and lists each row", async () => {
  const designer = await server.founder();

  const { template, rows } = await ok(
    designer.post(PATH, workbook({ Daily: DAILY })),
  );
  const version = await ok(designer.post(`/templates/${template.id}/publish`));

  expect(template).toMatchObject({ name: "Van checks", state: "draft" });
  expect(rows).toMatchObject([
    { sheet: 1, row: 1, outcome: "skipped", reason: "Column headings." },
    { sheet: 1, row: 2, outcome: "imported", key: "horn_works" },
  ]);
  expect(version.fields).toMatchObject([{ key: "horn_works" }]);
});

test("an ambiguous file asks for the sheet, and makes no draft", async () => {
  const designer = await server.founder();

  const reply = await designer.post(PATH, TWO_SHEETS);

  expect(refusalOf(reply)).toBe("422 ambiguous_import");
  expect((await ok(designer.get("/templates"))).items).toEqual([]);
});

test("sheets count from 1", async () => {
  const designer = await server.founder();

  const { template } = await ok(designer.post(`${PATH}&sheet=2`, TWO_SHEETS));

  expect(template.fields).toMatchObject([{ label: "Oil is topped up" }]);
});

test("a file over 10 MB is refused", async () => {
  const designer = await server.founder();

  const reply = await designer.post(PATH, new Uint8Array(10 * 1024 * 1024 + 1));

  expect(refusalOf(reply)).toBe("413 too_large");
});

test("only a designer may import", async () => {
  const supervisor = await server.colleague(await server.founder(), [
    "supervisor",
  ]);

  expect(refusalOf(await supervisor.post(PATH, TWO_SHEETS))).toBe(
    "403 forbidden",
  );
});
