import { launchAs, see, tap } from "../../../test/app";
import { server } from "../../../test/server";

async function importFile(name, text) {
  const phone = await launchAs(await server.founder(), "/templates");
  phone.storage.picks = { name, bytes: Buffer.from(text) };
  await tap(/Import a spreadsheet/);
  await tap("Choose a file");
}

test("a designer says which column holds the items, and opens the draft", async () => {
  await importFile("van.csv", "Horn,Sounds clearly\nLights,Both work");

  await tap("Column B");
  await tap("Import");
  await see("Saved as a draft with 2 questions.");
  await tap("Open the draft");

  expect(await see(/^Publish/)).toBeVisible();
  expect(await see(/Sounds clearly/)).toBeVisible();
});

test("a row that lost logic is shown first, with its reason", async () => {
  await importFile(
    "form.csv",
    "type,name,label,relevant\ntext,q,Notes,multiline",
  );

  expect(await see("Logic lost")).toBeVisible();
  expect(await see(/Its condition “multiline” is left out/)).toBeVisible();
});

test("a file that is no form gets a message that names the cause", async () => {
  await importFile("form.pdf", "%PDF-1.7");

  expect(await see(/This file is not a spreadsheet/)).toBeVisible();
});
