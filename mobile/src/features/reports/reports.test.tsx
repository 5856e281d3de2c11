import { addDays, dateIn } from "@fieldwork/core/calendar";
import { screen, waitFor } from "@testing-library/react-native";
import { makeReport } from "../../../../core/test/reports";
import { download, newPhoto, submit } from "../../../../core/test/submissions";
import { launchAs, see, tap, type } from "../../../test/app";
import { newEmail, ok, publish, server } from "../../../test/server";

const FIELDS = [
  { key: "pump", label: "Pump", type: "text" },
  { key: "where", label: "Where", type: "gps" },
];
const MILAN = { source: "manual", lat: 45.46, lng: 9.19 };

async function withForm() {
  const fran = await server.founder();
  return { fran, version: await publish(fran, FIELDS) };
}

/** Waits for the share sheet, and gives the file that it was opened on. */
async function sharedFile(phone) {
  await waitFor(() => expect(phone.system.handedOver).toHaveLength(1));
  const { url, mime } = phone.system.handedOver[0].shareFile;
  return { mime, text: String(await download(server, url)) };
}

async function chooseForm() {
  await tap("Form");
  await tap("Site check");
}

test("acceptance 9: a CSV report for a date range has a row for each submission, with lat and lng, and is shared", async () => {
  const { fran, version } = await withForm();
  const lastMonth = `${addDays(dateIn(new Date(), "UTC"), -30)}T12:00:00Z`;
  await submit(fran, version, { pump: "P0" }, { submitted_at: lastMonth });
  await submit(fran, version, { pump: "P1", where: MILAN });
  await submit(fran, version, { pump: "P2", where: MILAN });
  const phone = await launchAs(fran, "/reports");

  await tap("New report");
  await chooseForm();
  await tap("Format");
  await tap("CSV");
  await tap("7 days");
  await tap("Make report");
  await tap("Share");

  const { mime, text } = await sharedFile(phone);
  expect(mime).toBe("text/csv");
  expect(text.trim().split("\n")).toEqual([
    expect.stringContaining(",lat,lng,"),
    expect.stringMatching(/,P1,.*,45.46,9.19,/),
    expect.stringMatching(/,P2,.*,45.46,9.19,/),
  ]);
});

test("a submission is shared as a PDF from its own screen", async () => {
  const { fran, version } = await withForm();
  const { id } = await submit(fran, version, { pump: "P1" });
  const phone = await launchAs(fran, `/submissions/${id}`);

  await tap("Share as PDF");

  expect((await sharedFile(phone)).text.slice(0, 4)).toBe("%PDF");
});

test("a report is e-mailed to the typed addresses", async () => {
  const { fran, version } = await withForm();
  const { id, file_name } = await makeReport(fran, version, "csv");
  const client = newEmail("client");
  await launchAs(fran, `/reports/${id}`);

  await tap("E-mail");
  await type("To", `${newEmail()}; The Client <${client}>`);
  await tap("Send");

  expect(await see("On its way to 2 addresses.")).toBeVisible();
  await waitFor(() =>
    expect(server.mailsTo(client)).toMatchObject([
      { attachments: [{ filename: file_name }] },
    ]),
  );
});

test("a report that is tried again keeps its choices, but for those that are changed", async () => {
  const { fran, version } = await withForm();
  const choices = {
    title: "Pumps",
    fields: ["pump"],
    filter: { state: "approved" },
  };
  const { id } = await makeReport(fran, version, "html", choices);
  await launchAs(fran, `/reports/new?like=${id}`);

  await tap("Format");
  await tap("CSV");
  await tap("Make report");
  await see("Delete report");

  expect((await ok(fran.get("/reports"))).items[0]).toMatchObject({
    ...choices,
    format: "csv",
  });
});

test("a deleted report leaves the list", async () => {
  const { fran, version } = await withForm();
  await makeReport(fran, version, "csv", { title: "March" });
  await launchAs(fran, "/reports");

  await tap(/March/);
  await tap("Delete report");

  expect(await see("No reports yet")).toBeVisible();
});

test("an admin saves a layout with its fields in another order", async () => {
  const { fran } = await withForm();
  await launchAs(await server.colleague(fran, ["admin"]), "/report-layouts");

  await tap("New layout");
  await chooseForm();
  await type("Title", "Places first");
  await tap("Fields");
  await tap("Move Where up");
  await tap("Use 2 fields");
  await tap("Save layout");

  expect(await see("Places first")).toBeVisible();
  expect((await ok(fran.get("/report-layouts"))).items).toMatchObject([
    { fields: ["where", "pump"] },
  ]);
});

test("a supervisor picks a saved layout and adjusts it", async () => {
  const { fran, version } = await withForm();
  const { template_id } = version;
  await ok(
    fran.post("/report-layouts", {
      template_id,
      title: "Places",
      fields: ["where"],
    }),
  );
  await launchAs(fran, "/reports/new");

  await chooseForm();
  await tap("Saved layout");
  await tap("Places");
  await tap("Fields");
  await tap("Pump");
  await tap("Use 2 fields");
  await tap("Make report");
  await see("Delete report");

  expect((await ok(fran.get("/reports"))).items).toMatchObject([
    { title: "Places", fields: ["where", "pump"] },
  ]);
});

test("an admin chooses a logo", async () => {
  const phone = await launchAs(await server.founder(), "/organization");
  phone.storage.picks = { name: "logo.jpg", bytes: newPhoto("logo").content };

  await tap("Choose a logo");

  expect(await screen.findByLabelText("Your logo")).toBeVisible();
});
