import { expect, test } from "vitest";
import { TEMPLATE_KINDS, templateRequest } from "../api/templates";
import { publishProblems } from "../form/publish-check";
import { STARTERS } from "./library";

test.each(STARTERS)("$name can be published as it stands", (starter) => {
  const { fields } = templateRequest.parse(starter);

  expect(publishProblems(fields)).toEqual({});
});

test("there is a starter of every kind", () => {
  const kinds = new Set(STARTERS.map(({ kind }) => kind));

  expect(kinds).toEqual(new Set(TEMPLATE_KINDS));
});
