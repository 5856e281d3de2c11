import { randomBytes } from "node:crypto";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { expect, test } from "vitest";
import writeExcelFile from "write-excel-file/node";
import { importBytes, importCsv, workbook } from "../../../test/workbooks";

function withDropDown(bytes, range, source) {
  const files = unzipSync(bytes);
  const path = "xl/worksheets/sheet1.xml";
  const list = `<dataValidations><dataValidation type="list" sqref="${range}"><formula1>${source}</formula1></dataValidation></dataValidations>`;
  const sheet = strFromU8(files[path]).replace(
    "</sheetData>",
    (end) => end + list,
  );
  return zipSync({ ...files, [path]: strToU8(sheet) });
}

function zipDeclaring(unpackedBytes) {
  const zip = Buffer.from(zipSync({ "xl/workbook.xml": randomBytes(400_000) }));
  const SIZE_IN_DIRECTORY_ENTRY = 24;
  zip.writeUInt32LE(
    unpackedBytes,
    zip.indexOf("PK\x01\x02") + SIZE_IN_DIRECTORY_ENTRY,
  );
  return zip;
}

test.each([
  ["form.xlsx", "", "This file is empty."],
  ["form.pdf", "%PDF-1.7", "This file is not a spreadsheet."],
  ["form.xlsx", "Dear Sam", "This file is not a spreadsheet."],
  [
    "form.xlsx",
    workbook({ Checks: "Horn works" }).subarray(0, 900),
    "This file is damaged",
  ],
  [
    "form.docx",
    zipSync({ "word/document.xml": strToU8("<a/>") }),
    "is not a workbook",
  ],
  ["form.csv", Buffer.from("Prüfpunkt", "latin1"), "Save it as “CSV UTF-8”"],
  [
    "form.csv",
    'Item,Yes,No\n"Horn works,,\nLights work,,',
    "Row 2 has a stray or unclosed quotation mark.",
  ],
  ["form.csv", "1,2\n3,4", "no questions or items"],
  [
    "form.xlsx",
    workbook({ survey: "type | name \n start | start" }),
    "The sheet “survey” has no questions.",
  ],
])(
  "a %s that is no form is refused with its cause (%#)",
  (filename, content, message) => {
    expect(importBytes(Buffer.from(content), filename).error).toMatchObject({
      code: "not_a_form",
      message: expect.stringContaining(message),
    });
  },
);

test("a workbook that would unpack past the limit is refused unopened", () => {
  expect(importBytes(zipDeclaring(300 * 1024 * 1024)).error).toEqual({
    code: "too_large",
    message: "Unpacked, this workbook is larger than the limit of 200 MB.",
  });
});

test("a form with too many items is refused, naming the limit", () => {
  const items = Array.from(
    { length: 2001 },
    (_, number) => `Bolt ${number} is tight`,
  );

  expect(importCsv(items.join("\n")).error.message).toContain(
    "This form has 2001 fields, and the limit is 2000.",
  );
});

test("characters that cannot be stored are taken out", () => {
  const bytes = workbook({ Checks: [["Pump\u0000 3 is dry"]] });

  expect(importBytes(bytes).outline).toEqual(["choice: Pump 3 is dry"]);
});

test.each([['"Sound,Worn"'], ["Lists!$A$1:$A$2"]])(
  "the drop-down list %s gives the options",
  (source) => {
    const bytes = workbook({
      Checks: "Item | Status \n Sling",
      Lists: "Sound \n Worn",
    });

    expect(
      importBytes(withDropDown(bytes, "B2:B9", source)).optionLabels("sling"),
    ).toEqual(["Sound", "Worn"]);
  },
);

test("a bold row is a section", async () => {
  const bytes = await writeExcelFile([
    ["Item", "Status"],
    [{ value: "Access", fontWeight: "bold" }],
    ["Ladders"],
    ["Gates"],
  ]).toBuffer();

  expect(importBytes(bytes).outline).toEqual([
    "section: Access",
    "choice: Ladders",
    "choice: Gates",
  ]);
});
