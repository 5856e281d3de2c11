import { beforeAll, expect, onTestFailed, test } from "vitest";
import { launchChromium } from "./browser";
import { openPhone } from "./phone";
import { startPreview } from "./preview";

/** Room for a cold Metro cache on two busy cores. */
const TIMEOUT_MS = 480_000;

let preview;
let browser;

beforeAll(async () => {
  browser = await launchChromium();
  return () => browser.close();
});

beforeAll(async () => {
  preview = await startPreview();
  return preview.stop;
}, TIMEOUT_MS);

async function foundOrganization(phone) {
  await phone.signIn("nia@example.com");
  await phone.type("Your name", "Nia Newcomer");
  await phone.type("Organization name", "Acme Safety");
  await phone.tap("Create organization");
}

async function addQuestion(phone, kind, label) {
  await phone.tap("Add field");
  await phone.tap(kind);
  await phone.type("Question", label);
  await phone.tap("Done");
}

async function publishForm(phone) {
  await phone.tap("Open Template Builder");
  await phone.tap("Blank form");
  await phone.type("Template name", "Yard walk");
  await addQuestion(phone, "Text", "Hazard");
  await addQuestion(phone, "Photo", "Evidence");
  await addQuestion(phone, "GPS position", "Place");
  await phone.tap("Publish");
  await phone.answer("Publish");
  await phone.see("Published · Version 1");
  await phone.tap("Back");
  await phone.tap("Home");
  await phone.see("All sent");
  await phone.see("Yard walk");
}

async function fillInForm(phone) {
  await phone.tap("Yard walk");
  await phone.type("Hazard", "Oil on the ramp");
  await phone.tap("Camera: Evidence");
  await phone.tap("Take photo");
  await phone.tap("Done");
  await phone.tap("Gallery: Evidence");
  await phone.see("Open photo 2");
  await phone.tap("Get position");
  await phone.see("Accurate to 6 metres");
  await phone.tap("Submit");
  await phone.see(/\d pending/);
}

function photosFromServer(phone) {
  return phone.app
    .getByRole("button", { name: "Open photo" })
    .locator("img")
    .evaluateAll(
      (images) =>
        images.filter(
          (image) => image.src.startsWith("http") && image.naturalWidth > 0,
        ).length,
    );
}

test(
  "a newcomer's form, filled in offline, arrives with its photos and position",
  { timeout: TIMEOUT_MS },
  async () => {
    onTestFailed(() => console.error(preview.output()));
    const phone = await openPhone(browser, preview);
    onTestFailed(async () => console.error(await phone.contents()));
    await foundOrganization(phone);
    await publishForm(phone);

    await phone.set({ network: "offline" });
    await fillInForm(phone);
    await phone.set({ network: "wifi" });
    await phone.see("All sent");
    await phone.tap("Submissions");
    await phone.tap("Nia Newcomer");

    await expect.poll(phone.contents).toContain("Oil on the ramp");
    await expect.poll(phone.contents).toContain("Salford, United Kingdom");
    await expect.poll(() => photosFromServer(phone)).toBe(2);
    expect(phone.crashes).toEqual([]);
  },
);
