import { pathOf } from "@fieldwork/core/form/path";
import { expect, test } from "vitest";
import { field, open } from "../../../../../core/test/form-engine";
import { outlineOf } from "./entry-outline";

test("an entry's gist has the answers that an option's label asks for", () => {
  const options = [{ value: "lead", label: "${lead}" }];
  const session = open(
    [
      field("text", "lead"),
      field("section", "lifts", { repeat: {} }),
      field("choice", "by", { options }),
    ],
    { lead: "Ana", lifts: [{ by: "lead" }] },
  );
  const paths = [pathOf("by", { section: "lifts", index: 0 })];

  expect(outlineOf(session, { paths }).gist).toBe("Ana");
});
