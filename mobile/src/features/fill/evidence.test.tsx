import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { check, field } from "../../../../core/test/form-engine";
import { launchAs, see, tap, type } from "../../../test/app";
import { publish, server } from "../../../test/server";
import { filesOf, stored } from "../../../test/steps/fieldwork";
import {
  capturePosition,
  startForm,
  submitAndFetch,
  takePhoto,
} from "../../../test/steps/fill";
import { listDrafts } from "../../store/drafts";
import { listOwnSubmissions } from "../../store/submissions";

async function typeCoordinatesWithLocationDenied(coordinates) {
  const scene = await startForm([field("gps", "at", { required: true })]);
  scene.phone.location.permission = "denied";
  await tap("Get position");
  await tap("Enter manually");
  await type("Coordinates", coordinates);
  await tap("Use this place");
  return scene;
}

test("acceptance 6: with location denied, a typed position is saved and flagged manual", async () => {
  const scene = await typeCoordinatesWithLocationDenied("-33.4489, -70.6693");

  expect(await submitAndFetch(scene)).toMatchObject({
    gps_lat: -33.4489,
    gps_lng: -70.6693,
    flags: ["manual"],
  });
});

test("a typed position of 0, 0 is saved", async () => {
  const scene = await typeCoordinatesWithLocationDenied("0, 0");

  expect(await submitAndFetch(scene)).toMatchObject({ gps_lat: 0, gps_lng: 0 });
});

test("a typed latitude of 91 is refused on its field", async () => {
  await typeCoordinatesWithLocationDenied("91, 10");

  expect(await see("Latitude must be from -90 to 90.")).toBeOnTheScreen();
});

test("a rough reading can be kept after the warning", async () => {
  const scene = await startForm([field("gps", "at", { required: true })]);
  await capturePosition(scene.phone, { accuracyMetres: 180 });
  await see(/may be 180 m off/);

  await tap("Keep this reading");

  expect((await submitAndFetch(scene)).flags).toEqual(["low_accuracy"]);
});

test("submitting while the position is still being found asks first", async () => {
  const scene = await startForm([field("gps", "at")]);
  await tap("Get position");
  await see(/^Finding your position/);

  await submitAndFetch(scene);

  expect(scene.phone.system.questions).toMatchObject([
    { title: "Submit without waiting for the position?" },
  ]);
});

test("a denied camera is explained with a way to Settings, and a required photo blocks Submit", async () => {
  const { phone } = await startForm([
    field("photo", "proof", { required: true }),
  ]);
  phone.capture.cameraPermission = "denied";

  await tap("Camera: proof");
  await see(/not allowed to use the camera/);
  await tap("Open Settings");

  expect(phone.system.handedOver).toEqual([{ openSettings: true }]);
  expect(screen.getByRole("button", { name: "Submit" })).toBeDisabled();
});

test("a removed photo is not submitted", async () => {
  const scene = await startForm([field("photo", "proof")]);
  const { capture } = scene.phone;
  capture.gallery = [
    capture.photo({ bytes: 2_000 }),
    capture.photo({ bytes: 3_000 }),
  ];
  await tap("Gallery: proof");
  await see("2 of 10 photos");

  await tap("Remove photo 1");
  await see("1 of 10 photos");

  expect((await submitAndFetch(scene)).media).toMatchObject([{ bytes: 3_000 }]);
});

test("with the storage full, the camera says so, and works once there is room", async () => {
  const { phone } = await startForm([field("photo", "proof")]);
  await tap("Camera: proof");
  phone.storage.full = true;
  await tap("Take photo");
  await see(/storage is full/);

  phone.storage.full = false;
  await tap("Take photo");

  expect(await see("1 of 10")).toBeOnTheScreen();
});

test("a preview leaves no file, draft or submission behind", async () => {
  const designer = await server.founder();
  const { template_id } = await publish(designer, [field("photo", "proof")]);
  const phone = await launchAs(designer, `/templates/${template_id}`);
  await tap("Preview");
  await takePhoto("proof");

  await tap("Submit");

  await waitFor(async () => expect(await filesOf(phone)).toEqual([]));
  expect(await stored(phone, listDrafts)).toEqual([]);
  expect(await stored(phone, listOwnSubmissions)).toEqual([]);
});

test("a filmed video can be played back", async () => {
  await startForm([field("video", "clip")]);
  await tap("Camera: clip");
  await tap("Start recording");
  await tap("Stop recording");

  await tap("Open video 1");

  expect(screen.getByTestId("video").props.uri).toMatch(/^file:.*\.mp4$/);
});

test("closing the recorder keeps what was recorded", async () => {
  const scene = await startForm([field("audio", "voice", { required: true })]);
  await tap("Record: voice");

  await tap("Close");

  expect((await submitAndFetch(scene)).media).toMatchObject([
    { kind: "audio" },
  ]);
});

test("a signature is saved in the pad's own coordinates", async () => {
  const scene = await startForm([field("signature", "signed")]);
  await tap("Sign");
  const pad = screen.getByLabelText("Signature pad");

  await fireEvent(pad, "responderGrant", {
    nativeEvent: { locationX: 10, locationY: 20, pageX: 26, pageY: 420 },
  });
  await fireEvent(pad, "responderMove", {
    nativeEvent: { pageX: 66, pageY: 390 },
  });
  await tap("Use signature");

  expect((await submitAndFetch(scene)).values.signed.strokes).toEqual([
    [
      [10, 20],
      [50, 0],
    ],
  ]);
});

test("a signature keeps its shape when the phone is turned back upright", async () => {
  const scene = await startForm([field("signature", "signed")]);
  const upright = Dimensions.get("window");
  await act(() =>
    Dimensions.set({ window: { ...upright, width: 632, height: 300 } }),
  );
  await tap("Sign");
  await fireEvent(screen.getByLabelText("Signature pad"), "responderGrant", {
    nativeEvent: { locationX: 590, locationY: 20, pageX: 606, pageY: 120 },
  });

  await act(() => Dimensions.set({ window: upright }));
  await tap("Use signature");

  expect((await submitAndFetch(scene)).values.signed).toEqual({
    width: 600,
    height: 96,
    strokes: [[[590, 20]]],
  });
});

test("a failed check is submitted with the note and photo that it requires", async () => {
  const scene = await startForm([
    check("rails", { on_finding: { note: true, photo: true } }),
  ]);
  await tap("Fail");
  await see("Add a note and a photo for this finding.");

  await type("Note: rails", "Loose on lift 3");
  await takePhoto("rails");

  expect((await submitAndFetch(scene)).remarks).toEqual({
    rails: { note: "Loose on lift 3", photos: [expect.any(String)] },
  });
});

test("a corrective action is raised from an answer", async () => {
  const scene = await startForm([check("rails")]);
  await tap("Add a note, photo or action: rails");
  await tap("Add action: rails");

  await type("What must be done", "Refit the rail");
  await tap("High");
  await tap("Save action");

  expect((await submitAndFetch(scene)).remarks.rails.action).toMatchObject({
    title: "Refit the rail",
    priority: "high",
    owner_id: scene.person.id,
  });
});
