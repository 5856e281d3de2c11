import { expect, test } from "vitest";
import { newPhone } from "../../../test/phone";
import { server } from "../../../test/server";
import { addShortcut, shortcutTo } from "./add-shortcut";

const to = (name, id = name) => shortcutTo("acme", { id, name });
const labelsOn = (phone) => phone.shortcuts.added.map(({ label }) => label);

function iPhoneWith(...names) {
  const phone = newPhone({ shortcutKind: "quick_actions" });
  phone.shortcuts.added = names.map((name) => to(name));
  return phone;
}

test("a fifth quick action displaces the oldest", async () => {
  const phone = iPhoneWith("Ladder", "Forklift", "Scaffold", "Crane");

  const added = await addShortcut(phone.device.shortcuts, to("Incident"));

  expect(labelsOn(phone)).toEqual([
    "Incident",
    "Ladder",
    "Forklift",
    "Scaffold",
  ]);
  expect(added.displaced.label).toBe("Crane");
});

test("a form that is added again has one quick action, under its new name", async () => {
  const phone = iPhoneWith("Ladder", "Crane");

  await addShortcut(phone.device.shortcuts, to("Tower crane", "Crane"));

  expect(labelsOn(phone)).toEqual(["Tower crane", "Ladder"]);
});

test("signing in takes away the quick actions of any other organization", async () => {
  const { signIn } = await server.founder();
  const phone = iPhoneWith("Ladder");
  const own = shortcutTo(signIn.organization.id, { id: "1", name: "Crane" });
  await addShortcut(phone.device.shortcuts, own);
  await phone.start();

  await phone.runtime.signIn(signIn);

  expect(labelsOn(phone)).toEqual(["Crane"]);
});
