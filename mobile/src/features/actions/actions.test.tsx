import { screen, waitFor } from "@testing-library/react-native";
import {
  readAction,
  safetyTeam,
  stepsOf,
  verify,
} from "../../../../core/test/actions";
import { download, submit } from "../../../../core/test/submissions";
import { launch, launchAs, see, tap, type } from "../../../test/app";
import { pdfText } from "../../../test/pdf-text";
import { ok, server } from "../../../test/server";
import { reconnect, syncedPhoneOf } from "../../../test/steps/fieldwork";
import { submitForm, takePhoto } from "../../../test/steps/fill";

async function launchOffline(person) {
  const phone = await syncedPhoneOf(person, { live: true });
  phone.network.become("offline");
  return launch(phone);
}

const seeTag = (name) => screen.findByRole("button", { name });

describe("a safety professional's week", () => {
  const A_WEEK_AFTER_THE_LAST = { kind: "after_done", every: 7 };

  test("a scheduled inspection appears, with the open actions of its site", async () => {
    const { inspector, schedule, raise } = await safetyTeam(server);
    await raise();
    await schedule(A_WEEK_AFTER_THE_LAST);
    await launchOffline(inspector);

    await tap(/Scaffold inspection.*North yard/);

    expect(
      await seeTag(/1 open action at this site.*Refit the rail/),
    ).toBeOnTheScreen();
  });

  test("it is done offline with a failed check, a photo and an action", async () => {
    const { supervisor, inspector, schedule } = await safetyTeam(server);
    await schedule(A_WEEK_AFTER_THE_LAST);
    const phone = await launchOffline(inspector);

    await tap(/Scaffold inspection.*North yard/);
    await tap("Start");
    await tap("Fail");
    await tap("Add photo: Guard rails");
    await takePhoto("Guard rails");
    await tap("Add action: Guard rails");
    await type("What must be done", "Refit the rail");
    await tap(/^Owner/);
    await tap("Owen Owner", "radio");
    await tap("Save action");
    await submitForm();
    await reconnect(phone);

    expect((await ok(supervisor.get("/actions"))).items).toMatchObject([
      {
        title: "Refit the rail",
        owner_name: "Owen Owner",
        site_name: "North yard",
        answer: "Fail",
        photo_ids: [expect.any(String)],
        missing_media: [],
      },
    ]);
  });

  test("the supervisor is told, by a mail that leads to the submission", async () => {
    const { supervisor, raise } = await safetyTeam(server);
    await raise();
    const lastMail = () => server.mailsTo(supervisor.email).at(-1);
    await waitFor(() =>
      expect(lastMail().subject).toBe(
        "Findings: Scaffold inspection at North yard",
      ),
    );

    await launchAs(supervisor, lastMail().text.match(/\/open(\S+)/)[1]);

    expect(await seeTag(/Refit the rail.*Owen Owner.*Open/)).toBeOnTheScreen();
  });

  test("the owner completes the action offline, with a note and a photo", async () => {
    const { supervisor, owner, raise } = await safetyTeam(server);
    const action = await raise();
    const phone = await launchOffline(owner);

    await tap(/Refit the rail/);
    await see("Loose on lift 3");
    await tap("Complete");
    await type("What was done", "New coupler fitted");
    await takePhoto("Photos");
    await tap("Mark as done");
    await see("Done, not sent");
    await reconnect(phone);

    expect((await readAction(supervisor, action)).audit[1]).toMatchObject({
      step: "completed",
      comment: "New coupler fitted",
      photos: [{ upload_state: "uploaded" }],
    });
  });

  test("the supervisor verifies it", async () => {
    const { supervisor, raiseAndComplete } = await safetyTeam(server);
    await launchAs(supervisor);
    await raiseAndComplete();

    await tap(/1 action to verify/);
    await tap(/Refit the rail/);
    await tap("Verify");

    expect(await see("Verified by Fran Founder")).toBeOnTheScreen();
  });

  test("the PDF shows it all", async () => {
    const { supervisor, raiseAndComplete } = await safetyTeam(server);
    const { submission_id } = await ok(
      verify(supervisor, await raiseAndComplete()),
    );
    const { system } = await launchAs(
      supervisor,
      `/submissions/${submission_id}`,
    );

    await tap("Share as PDF");
    await waitFor(() => expect(system.handedOver).toHaveLength(1));

    const { url } = system.handedOver[0].shareFile;
    expect(pdfText(await download(server, url))).toMatch(
      /Guard rails.*Loose on lift 3.*Refit the rail.*Owen Owner.*New coupler fitted.*Verified by Fran Founder/,
    );
  });
});

test("a reopened action returns to its owner's Home with the comment", async () => {
  const { supervisor, owner, raiseAndComplete } = await safetyTeam(server);
  await launchAs(supervisor, `/actions/${(await raiseAndComplete()).id}`);
  await tap("Reopen");
  await type("Comment", "Still loose");
  await tap("Send back");
  await see("Reopened by Fran Founder");

  await launchAs(owner);

  expect(await seeTag(/Refit the rail.*Still loose/)).toBeOnTheScreen();
});

test("a half-written completion can still be sent after its action was cancelled", async () => {
  const { supervisor, owner, raise } = await safetyTeam(server);
  const action = await raise();
  await launchAs(owner, `/actions/${action.id}/complete`);
  await type("What was done", "New coupler fitted");

  await ok(supervisor.post(`/actions/${action.id}/cancel`, { revision: 1 }));
  await tap("Send anyway");

  await waitFor(async () =>
    expect(await stepsOf(supervisor, action)).toContain("completed_late"),
  );
});

test("a supervisor raises an action from an answer in review", async () => {
  const { supervisor, inspector, version } = await safetyTeam(server);
  const { id } = await submit(inspector, version, { tag: "SC-07" });
  await launchAs(supervisor, `/submissions/${id}`);

  await tap("Raise action: Tag number");
  await type("What must be done", "Renew the tag");
  await tap("Save action");

  expect(await seeTag(/Renew the tag.*Open/)).toBeOnTheScreen();
});

test("Home offers reminders once there is work, and then asks the system", async () => {
  const { owner, raise } = await safetyTeam(server);
  await raise();
  const phone = await launchAs(owner);

  await tap("Remind me");

  await waitFor(() =>
    expect(phone.reminders.scheduled).toMatchObject([
      { title: "Refit the rail" },
    ]),
  );
});

test("a member turns one kind of e-mail off in Settings", async () => {
  const member = await server.founder();
  await launchAs(member, "/settings");

  await tap("A new task for me", "switch");

  await waitFor(async () =>
    expect(await ok(member.get("/notice-settings"))).toMatchObject({
      task: false,
      action: true,
    }),
  );
});
