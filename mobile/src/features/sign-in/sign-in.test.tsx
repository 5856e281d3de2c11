import { screen } from "@testing-library/react-native";
import { launch, launchAs, see, tap, type } from "../../../test/app";
import { reply } from "../../../test/device/network";
import { newPhone } from "../../../test/phone";
import { newEmail, ok, publish, server } from "../../../test/server";
import { enterCodeFor } from "../../../test/steps/sign-in";

test("acceptance 1: a new organization's Home is empty and links to the Template Builder", async () => {
  await launch(newPhone());

  await enterCodeFor(newEmail());
  await type("Your name", "Ana Rossi");
  await type("Organization name", "Rossi Safety");
  await tap("Create organization");

  expect(await see("No forms yet")).toBeOnTheScreen();
  expect(
    screen.getByRole("button", { name: "Open Template Builder" }),
  ).toBeOnTheScreen();
});

test("an invited person joins from the link and lands on Home", async () => {
  const admin = await server.founder();
  await publish(admin, [{ key: "notes", label: "Notes", type: "text" }]);
  const invitation = await ok(
    admin.post("/invitations", { email: newEmail(), roles: ["operator"] }),
  );
  await launch(newPhone(), `/join/${invitation.id}`);

  await enterCodeFor(invitation.email);
  await type("Your name", "Omar");
  await tap("Join");

  expect(await see("Site check")).toBeOnTheScreen();
});

test("a mistyped address is named on its field", async () => {
  await launch(newPhone());

  await type("E-mail address", "ana.example.com");
  await tap("Send code");

  expect(
    await see("Enter an e-mail address, such as ana@example.com."),
  ).toBeOnTheScreen();
});

test("signing in without a network says that it is unavailable", async () => {
  const phone = await launch(newPhone());
  phone.network.become("offline");

  await type("E-mail address", newEmail());
  await tap("Send code");

  expect(await see("Sign-in unavailable, try again")).toBeOnTheScreen();
});

test("a member who signed in before finds their forms without a network", async () => {
  const founder = await server.founder();
  await publish(founder, [{ key: "notes", label: "Notes", type: "text" }]);
  const phone = await launchAs(founder);
  await see("Site check");
  phone.network.become("offline");

  await launch(phone);

  expect(await see("Site check")).toBeOnTheScreen();
});

test("acceptance 12: a deactivated member's next launch ends at Sign-in", async () => {
  const admin = await server.founder();
  const operator = await server.colleague(admin, ["operator"]);
  await ok(admin.patch(`/members/${operator.id}`, { active: false }));

  await launchAs(operator);

  expect(await see("Account inactive")).toBeOnTheScreen();
  expect(screen.getByLabelText("E-mail address")).toBeOnTheScreen();
});

test("the next member starts at Home, not where the last one signed out", async () => {
  const founder = await server.founder();
  const phone = await launchAs(founder);
  await tap("More");
  await see("Settings");
  await phone.runtime.signOut();

  await enterCodeFor(founder.email);

  expect(await see("No forms yet")).toBeOnTheScreen();
});

test("a newcomer who may not found an organization is told to ask for an invitation", async () => {
  const phone = await launch(newPhone());
  phone.network.interceptOnly("POST /auth/verify", async (_request, pass) => {
    const newcomer = JSON.parse(await (await pass()).text());
    return reply(200, { ...newcomer, may_found: false });
  });

  await enterCodeFor(newEmail());

  expect(await see("You need an invitation")).toBeOnTheScreen();
});
