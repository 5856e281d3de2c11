import { expect, test } from "vitest";
import { templateRows } from "./template-rows";

const published = (id, updated_at, more = {}) => ({
  id,
  name: id,
  kind: "audit",
  state: "published",
  current_version: 2,
  updated_at,
  ...more,
});
const older = published("older", "2027-01-01T08:00:00Z");
const newer = published("newer", "2027-01-02T08:00:00Z");

test("what only this phone holds comes first, then the latest", () => {
  const rows = templateRows(
    [older, newer],
    [{ id: "local", name: "Pit", kind: "audit" }],
  );

  expect(rows.map(({ id }) => id)).toEqual(["local", "newer", "older"]);
});

test("an unsaved edit shows its own name with the server's state", () => {
  const rows = templateRows(
    [older],
    [{ id: "older", name: "Pit", kind: "survey" }],
  );

  expect(rows).toEqual([
    {
      id: "older",
      name: "Pit",
      kind: "survey",
      state: "published",
      version: 2,
      pending: "unsaved",
    },
  ]);
});

test("a saved draft of a next version shows its name, as unpublished", () => {
  const rows = templateRows(
    [{ ...older, draft: { name: "Pit", kind: "audit" } }],
    [],
  );

  expect(rows).toMatchObject([{ name: "Pit", pending: "unpublished" }]);
});
