import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { submit } from "../../../../core/test/submissions";
import { launchAs, see, tap } from "../../../test/app";
import { publish, server } from "../../../test/server";

const MONTH_MS = 30 * 24 * 60 * 60 * 1000;

const at = (lat, lng, note?) => ({
  where: { source: "manual", lat, lng },
  note,
});

async function formWith(answers) {
  const fran = await server.founder();
  const form = await publish(fran, [
    { key: "note", label: "Note", type: "text" },
    { key: "leak", label: "Any leak?", type: "yesno" },
    { key: "litres", label: "Litres lost", type: "number" },
    { key: "where", label: "Where", type: "gps" },
  ]);
  await Promise.all(answers.map((values) => submit(fran, form, values)));
  return {
    fran,
    send: (values, details?) => submit(fran, form, values, details),
    open: (device?) => launchAs(fran, `/analytics/${form.template_id}`, device),
  };
}

const pins = () => screen.queryAllByTestId("pin");

test("acceptance 8: 20 submissions with GPS are 20 pins, and a pin opens its submission", async () => {
  const { fran, send } = await formWith(
    Array.from({ length: 19 }, (_, index) => at(45, index)),
  );
  await send(at(46, 9, "The newest"));
  await launchAs(fran, "/analytics");
  await tap(/Site check/);
  await tap("Map");
  await waitFor(() => expect(pins()).toHaveLength(20));

  await fireEvent.press(pins()[0]);

  expect(await see("The newest")).toBeOnTheScreen();
});

test("each question's chart can be read without seeing it", async () => {
  const { open } = await formWith([
    { leak: true, litres: 12 },
    { leak: true, litres: 12 },
    { leak: false },
  ]);
  await open();

  await tap("Questions");

  expect(
    await screen.findByRole("img", { name: "Yes: 2 (67%); No: 1 (33%)" }),
  ).toBeOnTheScreen();
  expect(
    await screen.findByRole("img", { name: "12 to under 13: 2" }),
  ).toBeOnTheScreen();
});

test("the dates narrow the figures, which can be shown as a table", async () => {
  const { send, open } = await formWith([{ leak: true }]);
  await send(
    { leak: false },
    { submitted_at: new Date(Date.now() - MONTH_MS).toISOString() },
  );
  await open();
  await tap("Questions");
  await see("2 answers");

  await tap("Filter");
  await tap("7 days");
  await tap("Done");
  await see("1 answer");
  await tap("Show as a table: Any leak?");

  await waitFor(() => expect(screen.getAllByText("1 (100%)")).toHaveLength(2));
});

test("a cluster zooms in to its pins", async () => {
  const { open } = await formWith([
    at(45, 9),
    at(45.1, 9.1),
    ...Array(199).fill(at(10, 100)),
  ]);
  await open();
  await tap("Map");

  await tap("2 submissions");

  expect(await see("2 in view")).toBeOnTheScreen();
  expect(screen.getAllByRole("button", { name: /^Fran Founder/ })).toHaveLength(
    2,
  );
});

test("a submission that another pin covers can be opened", async () => {
  const { send, open } = await formWith([at(45, 9, "Underneath")]);
  await send(at(45, 9, "On top"));
  await open();
  await tap("Map");
  await see("2 in view");

  await fireEvent.press(pins()[0]);
  const tags = () => screen.getAllByRole("button", { name: /Site check/ });
  await waitFor(() => expect(tags()).toHaveLength(2));
  await fireEvent.press(tags()[1]);

  expect(await see("Underneath")).toBeOnTheScreen();
  expect(screen.queryByText("Submissions here")).toBeNull();
});

test("a phone without a map lists the places, which open their submission", async () => {
  const { open } = await formWith([at(45, 9, "By the gate")]);
  await open({ MapView: null });
  await tap("Map");

  await tap(/^Fran Founder/);

  expect(await see("By the gate")).toBeOnTheScreen();
});
