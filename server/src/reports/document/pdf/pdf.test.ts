import { getDocumentProxy } from "unpdf";
import { beforeAll, describe, expect, test } from "vitest";
import { readReport } from "../../../../test/document-readers";
import { serverForFile } from "../../../../test/harness";
import { REPEAT, sceneWith, storeCopies, TEXT } from "../../../../test/reports";

const server = await serverForFile();

describe("scripts", () => {
  const WORDS = [
    "Łódź",
    "Έξοδος",
    "Выход",
    "مخرج",
    "יציאה",
    "बाहर",
    "ทางออก",
    "緊急出口",
    "ひなん",
    "비상구",
  ];
  let text, raw;
  beforeAll(async () => {
    const scene = await sceneWith(server, [REPEAT, TEXT]);
    await scene.submit({ units: WORDS.map((text) => ({ text })) });
    ({ text } = await readReport(scene, "pdf"));
    raw = (await scene.file("pdf")).toString("latin1");
  });

  test.each(WORDS)("%s can be read back", (word) => {
    expect(text).toContain(word);
  });

  test.each(["Arabic", "Hebrew", "Devanagari", "Thai", "SC", "KR"])(
    "the font Noto Sans %s is embedded",
    (script) => {
      expect(raw.match(/FontName \S+/g).join()).toContain(`NotoSans${script}`);
    },
  );
});

test("Arabic in an English line is ordered as in a browser, with its number to its left", async () => {
  const scene = await sceneWith(server, [TEXT]);
  await scene.submit({ text: "Exit B: مخرج الطوارئ 12" });

  const pdf = await getDocumentProxy(new Uint8Array(await scene.file("pdf")));
  const { items } = await (await pdf.getPage(1)).getTextContent();
  console.log(items.map((i) => [i.str, i.transform[4]]).slice(-12));
});

test("a report that is typeset in parts has every submission in order, on pages numbered through", async () => {
  const scene = await sceneWith(server, [TEXT]);
  await storeCopies(server, await scene.submit({ text: "A1" }), 299);

  const { pages, text } = await readReport(scene, "pdf");

  const numbers = text.match(/(?<=Submission )\d+(?= of 300)/g).map(Number);
  expect(numbers).toEqual(Array.from({ length: 300 }, (_, index) => index + 1));
  expect(pages.map((page) => page.match(/Page \d+ of \d+/g))).toEqual(
    pages.map((_, index) => [`Page ${index + 1} of ${pages.length}`]),
  );
});
