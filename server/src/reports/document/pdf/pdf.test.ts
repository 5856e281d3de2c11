import { beforeAll, describe, expect, test } from "vitest";
import { readReport } from "../../../../test/document-readers";
import { serverForFile } from "../../../../test/harness";
import { REPEAT, sceneWith, storeCopies, TEXT } from "../../../../test/reports";

const server = await serverForFile();

describe("scripts", () => {
  const SAMPLES = [
    ["Łódź", "PublicSans"],
    ["Έξοδος", "NotoSans"],
    ["Выход", "NotoSans"],
    ["बाहर", "NotoSans"],
    ["مخرج", "IBMPlexSansArabic"],
    ["יציאה", "NotoSansHebrew"],
    ["ทางออก", "NotoSansThai"],
    ["緊急出口ひなん", "NotoSansSC"],
    ["비상구", "NotoSansKR"],
    ["☐✗", "NotoSansSymbols2"],
  ];
  let letters, fonts;
  beforeAll(async () => {
    const scene = await sceneWith(server, [REPEAT, TEXT]);
    await scene.submit({ units: SAMPLES.map(([text]) => ({ text })) });
    letters = (await readReport(scene, "pdf")).text.replaceAll(" ", "");
    fonts = String(await scene.file("pdf")).match(/(?<=FontName \/\w+\+)\w+/g);
  });

  test.each(SAMPLES)(
    "%s can be read back, and its font %s is embedded",
    (word, font) => {
      expect(letters).toContain(word);
      expect(fonts).toContain(font);
    },
  );
});

test("Arabic in an English line is ordered as in a browser, with its number to its left", async () => {
  const scene = await sceneWith(server, [TEXT]);
  await scene.submit({ text: "Exit B: مخرج الطوارئ 12" });

  const { pages } = await readReport(scene, "pdf");

  const line = pages[0].runs.filter(({ text }) =>
    /Exit|^12$|\p{Script=Arabic}/u.test(text),
  );
  const leftToRight = line
    .toSorted((a, b) => a.x - b.x)
    .map(({ text }) => text);
  expect(leftToRight).toEqual(["Exit B:", "12", "الطوارئ", "مخرج"]);
});

test("a long number in an Arabic line keeps the order of its digits", async () => {
  const scene = await sceneWith(server, [TEXT]);
  await scene.submit({ text: "رقم 111111111111222222222222333" });

  const { text } = await readReport(scene, "pdf");

  expect(text).toMatch(/1{12}\D?2{12}\D?333/);
});

describe("nothing is cut off", () => {
  let text;
  beforeAll(async () => {
    const scene = await sceneWith(server, [REPEAT, TEXT]);
    const answers = [
      "Rust ".repeat(2_000),
      "Pump\u00a0".repeat(30),
      "ש".repeat(150),
      "क".repeat(150),
    ];
    await scene.submit({ units: answers.map((text) => ({ text })) });
    // The reader leaves out whatever lies beyond the page's edge.
    ({ text } = await readReport(scene, "pdf"));
  });

  test("an answer longer than a page goes on over the next", () => {
    expect(text.match(/Rust/g)).toHaveLength(2_000);
  });

  test("words joined by no-break spaces wrap", () => {
    expect(text.match(/Pump/g)).toHaveLength(30);
  });

  test.each([/ש/g, /क/g])(
    "a word of %s wider than the page wraps",
    (letter) => {
      expect(text.match(letter)).toHaveLength(150);
    },
  );
});

test("a report that is typeset in parts has every submission in order, on pages numbered through", async () => {
  const scene = await sceneWith(server, [TEXT]);
  await storeCopies(server, await scene.submit({ text: "A1" }), 299);

  const { pages, text } = await readReport(scene, "pdf");

  const numbers = text.match(/(?<=Submission )\d+(?= of 300)/g).map(Number);
  expect(numbers).toEqual(Array.from({ length: 300 }, (_, index) => index + 1));
  expect(pages.map((page) => page.text.match(/Page \d+ of \d+/g))).toEqual(
    pages.map((_, index) => [`Page ${index + 1} of ${pages.length}`]),
  );
});
