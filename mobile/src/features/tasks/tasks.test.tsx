import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { sendBack, submit } from "../../../../core/test/submissions";
import { fieldTeam } from "../../../../core/test/tasks";
import { launchAs, see, tap, type } from "../../../test/app";
import { ok, server } from "../../../test/server";

async function tasksOf(reader) {
  return (await ok(reader.get("/tasks"))).items;
}

async function chooseTemplateAndAssignee() {
  await tap("Form");
  await tap("Scaffold check", "radio");
  await tap("Assignee");
  await tap("Olga Operator", "radio");
}

test("acceptance 7: a supervisor assigns a task, due on the organization's clocks", async () => {
  const { supervisor, operator } = await fieldTeam(server);
  const phone = await launchAs(supervisor, "/tasks", {
    locale: { timeZone: "America/Bogota" },
  });
  phone.system.picks = "2099-03-01";

  await tap("New task");
  await chooseTemplateAndAssignee();
  await tap("Due date");
  await type("Site label", "Gate 4");
  await type("Coordinates", "-33.4489, -70.6693");
  await tap("Assign task");

  expect(await see("Olga Operator · Gate 4")).toBeOnTheScreen();
  expect(await tasksOf(operator)).toMatchObject([
    { state: "open", due_at: "2099-03-01T16:00:00.000Z", site_lat: -33.4489 },
  ]);
});

test("acceptance 7: the operator starts and submits a task, and it reads submitted", async () => {
  const { supervisor, operator, assign } = await fieldTeam(server);
  await assign();
  await launchAs(operator);

  await tap(/North yard/);
  await tap("Start");
  await type("Note", "Guard rail loose");
  await tap("Submit");

  await see("Open the submission");
  expect(screen.getByText("Submitted")).toBeOnTheScreen();
  expect(await tasksOf(supervisor)).toMatchObject([{ state: "submitted" }]);
});

test("acceptance 7: the supervisor returns a task, and the operator sees returned with the comment", async () => {
  const { supervisor, operator, version, assign } = await fieldTeam(server);
  const task = await assign();
  await submit(operator, version, { note: "Loose" }, { task_id: task.id });
  await launchAs(supervisor, `/tasks/${task.id}`);
  await tap("Open the submission");
  await tap("Return");
  await type("Comment", "Which rail?");
  await tap("Send back");
  await see("Returned");

  await launchAs(operator);

  expect(
    await screen.findByRole("button", {
      name: /North yard.*Returned.*Which rail\?/,
    }),
  ).toBeOnTheScreen();
});

test("correcting a returned task moves it back to submitted", async () => {
  const { supervisor, operator, version, assign } = await fieldTeam(server);
  const task = await assign();
  await ok(
    sendBack(
      supervisor,
      await submit(operator, version, { note: "Loose" }, { task_id: task.id }),
    ),
  );
  await launchAs(operator, `/tasks/${task.id}`);

  await tap("Correct answers");
  await type("Note", "Top rail loose");
  await tap(/^Submit/);

  await waitFor(async () =>
    expect(await tasksOf(supervisor)).toMatchObject([{ state: "submitted" }]),
  );
});

test("a task gives directions without signal", async () => {
  const { operator, assign } = await fieldTeam(server);
  await assign({ site_lat: 45.5, site_lng: 9.2 });
  const phone = await launchAs(operator);
  await see("North yard");
  phone.network.become("offline");

  await tap(/North yard/);
  await tap("Directions");

  expect(phone.system.handedOver).toEqual([
    { openDirections: { label: "North yard", lat: 45.5, lng: 9.2 } },
  ]);
});

test("the team's tasks narrow to one assignee's overdue ones", async () => {
  const { supervisor, assign } = await fieldTeam(server);
  const due_at = "2026-01-05T09:00:00Z";
  await assign();
  await assign({ due_at, site_label: "Gate 1" });
  await assign({ due_at, assignee_id: supervisor.id });
  await launchAs(supervisor, "/tasks");

  await tap("Overdue: 2", "radio");
  await tap("Assignee");
  await tap("Olga Operator", "radio");

  await screen.findByRole("radio", { name: "Overdue: 1" });
  expect(await see("Olga Operator · Gate 1")).toBeOnTheScreen();
  expect(screen.getAllByText("Scaffold check")).toHaveLength(1);
});

test("a supervisor hands their own task to someone else", async () => {
  const { supervisor, assign } = await fieldTeam(server);
  await assign({ assignee_id: supervisor.id });
  await launchAs(supervisor);

  await tap(/North yard/);
  await tap("Reassign or reschedule");
  await tap("Assignee");
  await tap("Olga Operator", "radio");
  await tap("Save");

  await waitFor(() => expect(screen.queryByText("Start")).toBeNull());
  expect(await see("Olga Operator")).toBeOnTheScreen();
});

test("a supervisor adds a site with a tap on the map", async () => {
  const supervisor = await server.founder();
  await launchAs(supervisor, "/sites");

  await tap("Add a site");
  await type("Name", "Dock");
  await tap("Choose on the map");
  await fireEvent(screen.getByTestId("map"), "press", {
    lat: 44.40561234,
    lng: 8.9,
  });
  await tap("Save site");

  expect(await see("Dock")).toBeOnTheScreen();
  expect((await ok(supervisor.get("/sites"))).items).toMatchObject([
    { lat: 44.405612, lng: 8.9 },
  ]);
});

test("a form that is started at a site is filed under it", async () => {
  const { supervisor, operator } = await fieldTeam(server);
  const site = await ok(supervisor.post("/sites", { name: "Dock" }));
  await launchAs(operator, `/sites/${site.id}`);

  await tap(/Scaffold check/);
  await type("Note", "All clear");
  await tap("Submit");

  await waitFor(async () =>
    expect((await ok(supervisor.get("/submissions"))).items).toMatchObject([
      { site_name: "Dock" },
    ]),
  );
});

test("a new schedule is listed, and its first task is assigned", async () => {
  const { supervisor, operator } = await fieldTeam(server);
  await launchAs(supervisor, "/schedules");

  await tap("New schedule");
  await chooseTemplateAndAssignee();
  await tap("Repeats");
  await tap("After the last one was done");
  await type("How many days after", "7");
  await tap("Save schedule");

  expect(await see("7 days after the last one was done")).toBeOnTheScreen();
  expect(await tasksOf(operator)).toHaveLength(1);
});

test("a day that no month has is refused on its field", async () => {
  const { supervisor, assignment } = await fieldTeam(server);
  const timing = {
    repeat: { kind: "monthly", every: 1, day: 31 },
    starts_on: "2099-01-01",
    due_time: "17:00",
  };
  const { id } = await ok(
    supervisor.post("/schedules", { ...assignment, ...timing }),
  );
  await launchAs(supervisor, `/schedules/${id}`);
  await see("Olga Operator");

  await type("Day of the month", "32");
  await tap("Save schedule");

  expect(await see("Enter a whole number from 1 to 31.")).toBeOnTheScreen();
});
