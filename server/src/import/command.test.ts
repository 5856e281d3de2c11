import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { workbook } from "../../test/workbooks";

test("the command reports on each form in a folder, and fails if one is refused", () => {
  const folder = mkdtempSync(join(tmpdir(), "forms-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, "empty.csv"), "");
  writeFileSync(
    join(folder, "tags.xlsx"),
    workbook({ survey: "type | name | label \n barcode | tag | Tag" }),
  );

  const { stdout, status } = spawnSync(
    process.execPath,
    ["--import", "tsx", join(import.meta.dirname, "command.ts"), folder],
    { encoding: "utf8" },
  );

  expect(stdout).toContain("Not imported. This file is empty.");
  expect(stdout).toContain(
    "Row 2 changed: “Tag”. The barcode is typed as text.",
  );
  expect(stdout).toContain("1 of 2 files imported, 1 with all logic kept.");
  expect(status).toBe(1);
});
