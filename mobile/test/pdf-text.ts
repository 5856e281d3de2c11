import { execFileSync } from "node:child_process";
import path from "node:path";

const PRINT_TEXT = `
  import { buffer } from "node:stream/consumers";
  import { extractText } from "unpdf";
  const { text } = await extractText(new Uint8Array(await buffer(process.stdin)));
  console.log(text.join(" "));`;

/** A PDF's text on one line. The server tests' reader runs in Node itself, since Jest cannot load it. */
export function pdfText(file) {
  return execFileSync(
    process.execPath,
    ["--input-type=module", "--eval", PRINT_TEXT],
    {
      cwd: path.join(__dirname, "../../server"),
      input: file,
      encoding: "utf8",
    },
  ).replace(/\s+/g, " ");
}
