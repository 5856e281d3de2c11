import fc from "fast-check";
import { expect, test } from "vitest";
import { readNumber, writeNumber } from "./typed-number";

test.each([
  ["2,5", ".", 2.5],
  ["2,5", ",", 2.5],
  ["2.5", ",", 2.5],
  ["1.250", ".", 1.25],
  ["1,250", ",", 1.25],
  ["0,250", ".", 0.25],
  ["1 250", ",", 1250],
  ["1,250.5", ".", 1250.5],
  ["1.250,500", ".", 1250.5],
  ["٤٢", ".", 42],
  ["४२", ".", 42],
  ["٣٫٥", ".", 3.5],
  [" −4. ", ".", -4],
  ["-0", ".", 0],
  ["  ", ".", undefined],
])("%j on a phone with the mark %j is %j", (typed, mark, value) => {
  expect(readNumber(typed, mark)).toEqual({ ok: true, value });
});

test.each([
  ["1,250", ".", "Write 1250 or 1.250, whichever you mean."],
  ["1.250", ",", "Write 1250 or 1,250, whichever you mean."],
  ["12abc", ",", "Write a number in digits, such as 12 or 2,5."],
  ["1e3", ".", "Write a number in digits, such as 12 or 2.5."],
  ["1.2.3", ".", "Write a number in digits, such as 12 or 2.5."],
  ["12345678901234567", ".", "Use at most 15 digits."],
])(
  "%j on a phone with the mark %j is not guessed at",
  (typed, mark, message) => {
    expect(readNumber(typed, mark)).toEqual({ ok: false, message });
  },
);

test("a number written for editing reads back unchanged", () => {
  const number = fc
    .double({ min: -1e14, max: 1e14, noNaN: true })
    .filter((value) => value !== 0);

  fc.assert(
    fc.property(number, fc.constantFrom(".", ",", "٫"), (value, mark) => {
      expect(readNumber(writeNumber(value, mark), mark)).toEqual({
        ok: true,
        value,
      });
    }),
    { seed: 1, numRuns: 500 },
  );
});
