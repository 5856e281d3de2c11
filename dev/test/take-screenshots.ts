// `npm run screenshots`: takes the README's pictures, from a fresh demo organization.
import { mkdir } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import { PEOPLE } from "../src/demo/people";
import { REPOSITORY } from "../src/launch/folders";
import { launchChromium } from "./browser";
import { openPhone } from "./phone";
import { startPreview } from "./preview";

const FOLDER = path.join(REPOSITORY, "docs", "screenshots");
/** For pictures to load and lists to settle. */
const SETTLE_MS = 1_500;

async function save(phone, name) {
  const file = path.join(FOLDER, `${name}.png`);
  await phone.page.waitForTimeout(SETTLE_MS);
  await sharp(await phone.screenshot())
    .png({ palette: true })
    .toFile(file);
  console.log(path.relative(REPOSITORY, file));
}

async function showOperator(phone) {
  await phone.signIn(PEOPLE.operator.email);
  await phone.see("Bolton Academy");
  await save(phone, "home");

  await phone.type("Search", "scaffold bolton");
  await phone.tap("In progress");
  await phone.tap(/^Continue/);
  await phone.type("Scaffold or tag number", "SC-03 stair tower");
  await phone.tap("Routine");
  await phone.tap("Next");
  await phone.app.getByRole("radio", { name: "Pass" }).nth(0).click();
  await phone.app.getByRole("radio", { name: "Fail" }).nth(1).click();
  await phone.type(
    "Note: Standards",
    "The corner standard is bent at bumper height.",
  );
  await save(phone, "fill");
}

async function showSupervisor(phone) {
  await phone.signIn(PEOPLE.supervisor.email);
  await phone.tap("Submissions");
  await phone.see("To review");
  await phone.app.getByText("To review", { exact: true }).first().click();
  await phone.see("Approve");
  await save(phone, "review");

  await phone.tap("Back");
  await phone.tap("Analytics");
  await phone.tap("Scaffold inspection");
  await phone.see("Score over time");
  await save(phone, "analytics");
}

async function showDesigner(phone) {
  await phone.signIn(PEOPLE.designer.email);
  await phone.tap("Templates");
  await phone.tap("Hot work checklist");
  await phone.see("Publish");
  await save(phone, "builder");
}

await mkdir(FOLDER, { recursive: true });
const browser = await launchChromium();
const preview = await startPreview();
try {
  for (const show of [showOperator, showSupervisor, showDesigner])
    await show(await openPhone(browser, preview));
} finally {
  await browser.close();
  await preview.stop();
}
