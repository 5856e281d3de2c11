import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { peopleOf } from "../../core/test/people";

export { newEmail, ok, publish } from "../../core/test/people";

function mailsTo(email) {
  const file = path.join(process.env.TEST_FOLDER, "mail", email);
  if (!existsSync(file)) return [];
  return readFileSync(file, "utf8")
    .split("\n")
    .slice(0, -1)
    .map((line) => JSON.parse(line));
}

const reach = {
  url: process.env.TEST_SERVER_URL,
  fetch: globalThis.nodeFetch ?? fetch,
  mailsTo,
};

/** The real server that this test run shares. Each test founds its own organization. */
export const server = { ...reach, ...peopleOf(reach) };
