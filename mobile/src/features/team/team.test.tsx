import { screen, waitFor } from "@testing-library/react-native";
import { launchAs, see, tap, type } from "../../../test/app";
import { newEmail, ok, server } from "../../../test/server";

async function teamWithInvitation() {
  const admin = await server.founder();
  const { email } = await ok(
    admin.post("/invitations", { email: newEmail(), roles: ["operator"] }),
  );
  await launchAs(admin, "/team");
  await tap(/Invited/);
  return email;
}

async function teamWithOperator(change = {}) {
  const admin = await server.founder();
  const operator = await server.colleague(admin, ["operator"]);
  await ok(admin.patch(`/members/${operator.id}`, change));
  await launchAs(admin, "/team");
  await tap(/Sam Colleague/);
  return operator;
}

test("an admin invites someone, who is then listed", async () => {
  const email = newEmail();
  await launchAs(await server.founder(), "/team");

  await tap("Invite");
  await type("E-mail address", ` ${email.toUpperCase()}`);
  await tap("Send invitation");

  expect(await see(email)).toBeOnTheScreen();
});

test("a typed address is not thrown away without a question", async () => {
  const phone = await launchAs(await server.founder(), "/team");
  phone.system.confirms = false;
  await tap("Invite");
  await type("E-mail address", "ana@exam");

  await tap("Close");

  expect(screen.getByLabelText("E-mail address")).toHaveDisplayValue(
    "ana@exam",
  );
});

test("an invitation can be sent again", async () => {
  const email = await teamWithInvitation();

  await tap("Send again");

  await waitFor(() => expect(server.mailsTo(email)).toHaveLength(2));
});

test("a withdrawn invitation leaves the list", async () => {
  const email = await teamWithInvitation();

  await tap("Withdraw");

  await waitFor(() => expect(screen.queryByText(email)).toBeNull());
});

test("an admin gives a member another role", async () => {
  await teamWithOperator();

  await tap("Designer");
  await tap("Save roles");

  expect(await see("Designer, operator")).toBeOnTheScreen();
});

test("a deactivated member is stamped as such", async () => {
  await teamWithOperator();

  await tap("Deactivate");

  expect(await see("Deactivated")).toBeOnTheScreen();
});

test("a reactivated member is let in again", async () => {
  const operator = await teamWithOperator({ active: false });

  await tap("Reactivate");

  await waitFor(async () =>
    expect((await operator.get("/members")).status).toBe(200),
  );
});

test("an admin signs a member out of a lost phone", async () => {
  const { signIn } = await teamWithOperator();

  await tap("Sign out of every phone");
  await see("They will be signed out within 15 minutes.");

  expect((await server.client().post("/auth/refresh", signIn)).status).toBe(
    401,
  );
});

test("an admin renames the organization", async () => {
  const phone = await launchAs(await server.founder(), "/organization");

  await type("Name", "Acme Group");
  await tap("Save");
  await see("Saved.");

  expect(phone.session.organization.name).toBe("Acme Group");
});

test("an organization's only member leaves it and ends at Sign-in", async () => {
  await launchAs(await server.founder(), "/organization");

  await tap("Leave organization");

  expect(await see("Sign in")).toBeOnTheScreen();
});

test("leaving the Organization screen with an unsaved name asks first", async () => {
  const phone = await launchAs(await server.founder(), "/organization");
  await type("Name", "Acme Group");

  await tap("Back");
  await see("No forms yet");

  expect(phone.system.questions).toMatchObject([
    { title: "Discard your changes?" },
  ]);
});
