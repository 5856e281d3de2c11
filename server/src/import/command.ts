// `npm run import -- PATH`: shows what importing would make of some forms.

import { readdir, readFile, stat } from "node:fs/promises";
import { basename, join, resolve } from "node:path";
import { parseArgs } from "node:util";
import { importQuery } from "@fieldwork/core/api/import";
import { MAX_IMPORT_BYTES } from "@fieldwork/core/limits";
import { bytesText } from "@fieldwork/core/wording";
import type { Outcome } from "./import-file";
import { importIsolated } from "./import-isolated";
import { describeOutcome, describeTotals } from "./printout";

const USAGE =
  "Usage: npm run import -- FOLDER_OR_FILE... [--sheet N] [--column N] [--json]";

/** Excel keeps a lock file, named `~$...`, beside an open workbook. */
const SPREADSHEET = /^[^~.].*\.(xlsx|xlsm|xls|csv)$/i;

function quit(message: string): never {
  console.error(message);
  process.exit(2);
}

async function filesAt(path: string): Promise<string[]> {
  const found = await stat(path).catch(() =>
    quit(`There is no file or folder ${path}.`),
  );
  if (!found.isDirectory()) return [path];
  const names = await readdir(path, { recursive: true });
  return names
    .filter((name) => SPREADSHEET.test(basename(name)))
    .sort()
    .map((name) => join(path, name));
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    sheet: { type: "string" },
    column: { type: "string" },
    json: { type: "boolean" },
  },
});
const query = importQuery.safeParse(values).data ?? quit(USAGE);
if (positionals.length === 0) quit(USAGE);

async function importPath(path: string): Promise<Outcome> {
  if ((await stat(path)).size > MAX_IMPORT_BYTES) {
    const message = `This is larger than the limit of ${bytesText(MAX_IMPORT_BYTES)}.`;
    return { error: { code: "too_large", message } };
  }
  return importIsolated({
    ...query,
    filename: basename(path),
    bytes: await readFile(path),
  });
}

const outcomes: Outcome[] = [];
for (const given of positionals) {
  // npm runs a script in the project's root, and says where it was called from.
  for (const file of await filesAt(
    resolve(process.env.INIT_CWD ?? "", given),
  )) {
    const outcome = await importPath(file);
    outcomes.push(outcome);
    console.log(
      values.json
        ? JSON.stringify({ file, ...outcome })
        : `${file}\n${describeOutcome(outcome)}\n`,
    );
  }
}
if (!values.json) console.log(describeTotals(outcomes));
if (outcomes.some((outcome) => "error" in outcome)) process.exitCode = 1;
