import { expect, test } from "vitest";
import { destinationsOf } from "./destinations";

test.each([
  [["operator"], ["Home", "Sent", "More"]],
  [["designer"], ["Home", "Templates", "More"]],
  [["admin"], ["Home", "Team", "More"]],
  [["supervisor"], ["Home", "Submissions", "Tasks", "Analytics", "More"]],
  [
    ["admin", "designer", "supervisor", "operator"],
    ["Home", "Submissions", "Tasks", "Templates", "More"],
  ],
])("the tabs of %j are %j", (roles, labels) => {
  expect(destinationsOf({ roles }).tabs.map((tab) => tab.label)).toEqual(
    labels,
  );
});
