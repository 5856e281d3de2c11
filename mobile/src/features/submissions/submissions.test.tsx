import { screen, waitFor } from "@testing-library/react-native";
import {
  approve,
  newPhoto,
  read,
  send,
  sendBack,
  submit,
  upload,
} from "../../../../core/test/submissions";
import { launchAs, see, tap, type } from "../../../test/app";
import { ok, publish, server } from "../../../test/server";

const MILAN = { source: "manual", lat: 45.46, lng: 9.19, address: "Gate 3" };

async function team() {
  const fran = await server.founder();
  const form = await publish(fran, [
    { key: "leaks", label: "Leaks", type: "number" },
    { key: "where", label: "Where", type: "gps" },
    { key: "photos", label: "Photos", type: "photo" },
  ]);
  return { fran, form };
}

async function withOneOfTwoPhotos() {
  const { fran, form } = await team();
  const files = [newPhoto("photos"), newPhoto("photos")];
  const sent = await ok(
    send(fran, form, { photos: files.map(({ id }) => id) }, { files }),
  );
  await ok(upload(fran, files[0]));
  return { fran, sent, missing: files[1] };
}

const open = (member, { id }, options?) =>
  launchAs(member, `/submissions/${id}`, options);

test("a new submission appears in the open list, and opens with its answers, flag and map", async () => {
  const { fran, form } = await team();
  await launchAs(fran, "/submissions");
  await see("No submissions yet");

  await submit(fran, form, { leaks: 42, where: MILAN });
  await tap(/Site check/);

  expect(await see("42")).toBeOnTheScreen();
  expect(await see("2 min 0 s")).toBeOnTheScreen();
  expect(await see("The location was entered manually.")).toBeOnTheScreen();
  expect(screen.getByTestId("pin")).toHaveTextContent("Gate 3");
});

test("a filter narrows the list until it is removed", async () => {
  const { fran, form } = await team();
  await server.colleague(fran, ["operator"], { display_name: "Sam" });
  await submit(fran, form, {});
  await launchAs(fran, "/submissions");

  await tap("Filter");
  await tap("Sent by");
  await tap("Sam");
  await tap("Done");
  expect(await see("Nothing matches")).toBeOnTheScreen();

  await tap("Remove the filter Sam");
  expect(await see("Site check")).toBeOnTheScreen();
});

test("a phone without maps names the place", async () => {
  const { fran, form } = await team();

  await open(fran, await submit(fran, form, { where: MILAN }), {
    MapView: null,
  });

  expect(await see("Gate 3 (45.46, 9.19)")).toBeOnTheScreen();
});

test("a missing photo shows as soon as it arrives", async () => {
  const { fran, sent, missing } = await withOneOfTwoPhotos();
  await open(fran, sent);
  await see("1 of 2 photos received");

  await ok(upload(fran, missing));

  expect(await screen.findByLabelText("Open photo 2")).toBeOnTheScreen();
});

test("approving without all the photos asks first, and flags the record", async () => {
  const { fran, sent } = await withOneOfTwoPhotos();
  const phone = await open(fran, sent);

  await tap("Approve");

  expect(
    await see("It was approved before all its files had arrived."),
  ).toBeOnTheScreen();
  expect(phone.system.questions).toMatchObject([
    { title: "Approve without all its files?" },
  ]);
});

test("an approval that is not confirmed is not sent", async () => {
  const { fran, form } = await team();
  const sent = await submit(fran, form, {});
  const phone = await open(fran, sent);
  phone.system.confirms = false;

  await tap("Approve");
  await waitFor(() =>
    screen.getByRole("button", { name: "Approve", disabled: false }),
  );

  expect(phone.network.requests).not.toContain(
    `POST /submissions/${sent.id}/approve`,
  );
});

test("a return needs a comment, and sends it", async () => {
  const { fran, form } = await team();
  const sent = await submit(fran, form, {});
  await open(fran, sent);
  await tap("Return");
  await tap("Send back");
  await see("Say what needs to be corrected.");

  await type("Comment", "Count the leaks");
  await tap("Send back");
  await see("Waiting for a correction");

  expect((await read(fran, sent)).review_comment).toBe("Count the leaks");
});

test("a comment is kept, with the reason, when a colleague approves meanwhile", async () => {
  const { fran, form } = await team();
  const sent = await submit(fran, form, {});
  await open(fran, sent);
  await tap("Return");
  await type("Comment", "Count the leaks");

  await ok(approve(fran, sent));
  await tap("Send back");

  expect(await see("This submission is already approved.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Comment")).toHaveDisplayValue(
    "Count the leaks",
  );
});

test("the audit trail shows what an answer was before its correction", async () => {
  const { fran, form } = await team();
  const { id } = await ok(
    sendBack(fran, await submit(fran, form, { leaks: 41 })),
  );
  await open(
    fran,
    await submit(fran, form, { leaks: 42 }, { id, revision: 2 }),
  );

  await tap("Audit trail");

  expect(await see("41")).toBeOnTheScreen();
  expect(await see("Returned by Fran Founder")).toBeOnTheScreen();
});
