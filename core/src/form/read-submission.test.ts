import { expect, onTestFinished, test, vi } from "vitest";
import { check, field, options } from "../../test/form-engine";
import { answerText } from "./answer-text";
import { changedAnswers } from "./changed-answers";
import { compileForm } from "./compile";
import { readSubmission } from "./read-submission";

const form = compileForm([
  field("text", "site"),
  field("gps", "place"),
  field("section", "kits", { label: "Kits at ${site}", repeat: {} }),
  field("text", "tag"),
  check("seal", { label: "Seal of ${tag}" }),
]);

test.each([
  ["yesno", false, "No"],
  ["number", 0, "0"],
  ["multichoice", ["gas", "dust"], "GAS, DUST"],
  ["photo", ["a", "b"], "2 photos"],
  ["signature", { width: 1, height: 1, strokes: [[[0, 0]]] }, "Signed"],
  ["gps", { source: "manual", lat: 0, lng: 0 }, "0, 0"],
  [
    "gps",
    {
      source: "device",
      lat: 45.4641234567,
      lng: 9.19,
      accuracy_m: 7.6,
      address: "Near Milan",
    },
    "Near Milan (45.464123, 9.19 ±8 m)",
  ],
  ["text", undefined, ""],
])("a %s answered %j reads %j", (type, answer, text) => {
  expect(
    answerText(field(type, "q", { options: options("gas", "dust") }), answer),
  ).toBe(text);
});

test.each(["Pacific/Auckland", "America/Bogota"])(
  "1 March is 1 March in %s",
  (zone) => {
    vi.stubEnv("TZ", zone);
    onTestFinished(() => void vi.unstubAllEnvs());

    expect(answerText(field("date", "q"), "2027-03-01")).toBe("1 Mar 2027");
  },
);

test("a submission reads as sections, entries and answered rows, with labels filled in", () => {
  const values = {
    site: "Dock",
    kits: [{ tag: "A" }, { tag: "B", seal: "fail" }],
  };

  expect(readSubmission(form, { values })).toMatchObject([
    { title: "", entries: [{ rows: [{ path: "site", text: "Dock" }] }] },
    {
      title: "Kits at Dock",
      score: { earned: 0, possible: 1 },
      entries: [
        { rows: [{ text: "A" }] },
        {
          rows: [
            { text: "B" },
            {
              path: "kits[1].seal",
              label: "Seal of B",
              text: "Fail",
              finding: true,
            },
          ],
        },
      ],
    },
  ]);
});

test("a remark on an unanswered question still gets a row", () => {
  const sections = readSubmission(form, {
    values: {},
    remarks: { site: { note: "No sign" } },
  });

  expect(sections).toMatchObject([
    { entries: [{ rows: [{ text: "", remark: { note: "No sign" } }] }] },
  ]);
});

test("two revisions differ in their changed, added and removed answers", () => {
  const before = { site: "Dock", kits: [{ tag: "A" }] };
  const after = { kits: [{ tag: "B" }, { tag: "C" }] };

  expect(changedAnswers(form, { values: before }, { values: after })).toEqual([
    { path: "kits[0].tag", label: "tag", before: "A", after: "B" },
    { path: "kits[1].tag", label: "tag", after: "C" },
    { path: "site", label: "site", before: "Dock" },
  ]);
});

test("an answer whose keys were stored in another order has not changed", () => {
  const before = { place: { lat: 1, lng: 2, source: "manual" } };
  const after = { place: { source: "manual", lng: 2, lat: 1 } };

  expect(changedAnswers(form, { values: before }, { values: after })).toEqual(
    [],
  );
});
