import { expect, test } from "vitest";
import { fieldTeam } from "../../../core/test/tasks";
import { ok, refusalOf, serverForFile } from "../../test/harness";

const server = await serverForFile();

const LONG_AGO = "2020-03-01T16:00:00Z";

async function labelsOf(reader, query = "") {
  const { items } = await ok(reader.get(`/tasks${query}`));
  return items.map((task) => task.site_label);
}

test("a new task is open, and names its template, assignee and place", async () => {
  const { assign } = await fieldTeam(server);

  const task = await assign({
    due_at: "2099-03-01T17:00:00+01:00",
    site_lat: 0,
    site_lng: -70.6693,
  });

  expect(task).toMatchObject({
    state: "open",
    template_name: "Scaffold check",
    assignee_name: "Olga Operator",
    due_at: "2099-03-01T16:00:00.000Z",
    site_label: "North yard",
    site_lat: 0,
    site_lng: -70.6693,
  });
});

test.each([
  ["/tasks", { due_at: LONG_AGO }],
  [
    "/schedules",
    {
      repeat: { kind: "daily", every: 1 },
      starts_on: "2099-01-01",
      due_time: "17:00",
    },
  ],
])(
  "POST %s makes one, however often it is sent with one id",
  async (path, timing) => {
    const { supervisor, assignment } = await fieldTeam(server);
    const request = { ...assignment, ...timing, id: crypto.randomUUID() };
    await ok(supervisor.post(path, request));

    expect(refusalOf(await supervisor.post(path, request))).toBe(
      "409 conflict",
    );
    expect((await ok(supervisor.get(path))).items).toHaveLength(1);
  },
);

test("an operator cannot assign a task", async () => {
  const { operator, assignment } = await fieldTeam(server);

  const reply = await operator.post("/tasks", {
    ...assignment,
    due_at: LONG_AGO,
  });

  expect(refusalOf(reply)).toBe("403 forbidden");
});

test.each(["template_id", "assignee_id", "site_id"])(
  "another organization's %s is not found",
  async (key) => {
    const { assign } = await fieldTeam(server);
    const others = await fieldTeam(server);
    const site = await ok(others.supervisor.post("/sites", { name: "Dock" }));
    const theirs = { ...others.assignment, site_id: site.id };

    await expect(assign({ [key]: theirs[key] })).rejects.toThrow("404");
  },
);

test.each([{ active: false }, { roles: ["designer"] }])(
  "a member with %o cannot be assigned",
  async (change) => {
    const { supervisor, operator, assign } = await fieldTeam(server);
    await ok(supervisor.patch(`/members/${operator.id}`, change));

    await expect(assign()).rejects.toThrow(
      "Olga Operator is not an active operator",
    );
  },
);

test("an archived template cannot be assigned", async () => {
  const { supervisor, version, assign } = await fieldTeam(server);
  await ok(supervisor.post(`/templates/${version.template_id}/archive`));

  await expect(assign()).rejects.toThrow("This template is not published");
});

test("a latitude without a longitude is refused", async () => {
  const { assign } = await fieldTeam(server);

  await expect(assign({ site_lat: 45 })).rejects.toThrow(
    "both a latitude and a longitude",
  );
});

test("a task shows that its assignee was deactivated", async () => {
  const { supervisor, operator, assign } = await fieldTeam(server);
  const { id } = await assign();

  await ok(supervisor.patch(`/members/${operator.id}`, { active: false }));

  expect((await ok(supervisor.get(`/tasks/${id}`))).assignee_available).toBe(
    false,
  );
});

test("a task that is started twice is in progress", async () => {
  const { operator, assign } = await fieldTeam(server);
  const { id } = await assign();
  await ok(operator.post(`/tasks/${id}/start`));

  const task = await ok(operator.post(`/tasks/${id}/start`));

  expect(task.state).toBe("in_progress");
});

test("only the assignee starts a task", async () => {
  const { supervisor, assign } = await fieldTeam(server);
  const { id } = await assign();

  expect(refusalOf(await supervisor.post(`/tasks/${id}/start`))).toBe(
    "403 not_assignee",
  );
});

test("a started task is open again for its new assignee", async () => {
  const { supervisor, operator, assign } = await fieldTeam(server);
  const { id } = await assign();
  await ok(operator.post(`/tasks/${id}/start`));

  const task = await ok(
    supervisor.patch(`/tasks/${id}`, { assignee_id: supervisor.id }),
  );

  expect(task).toMatchObject({ state: "open", assignee_name: "Fran Founder" });
});

test("rescheduling leaves a started task in progress", async () => {
  const { supervisor, operator, assign } = await fieldTeam(server);
  const { id } = await assign();
  await ok(operator.post(`/tasks/${id}/start`));

  const task = await ok(
    supervisor.patch(`/tasks/${id}`, {
      assignee_id: operator.id,
      due_at: "2099-04-01T08:00:00Z",
    }),
  );

  expect(task).toMatchObject({
    state: "in_progress",
    due_at: "2099-04-01T08:00:00.000Z",
  });
});

test("a cancelled task cannot be rescheduled", async () => {
  const { supervisor, assign } = await fieldTeam(server);
  const { id } = await assign();
  await ok(supervisor.post(`/tasks/${id}/cancel`));

  expect(
    refusalOf(await supervisor.patch(`/tasks/${id}`, { due_at: LONG_AGO })),
  ).toBe("409 conflict");
});

test("a reassignment is announced to the former assignee too", async () => {
  const { supervisor, operator, assign } = await fieldTeam(server);
  const { id } = await assign();
  const heard = [];
  server.parts.live.subscribe(supervisor.org_id, {
    hear: (change) => heard.push(change.members),
    end() {},
  });

  await ok(supervisor.patch(`/tasks/${id}`, { assignee_id: supervisor.id }));

  await expect.poll(() => heard).toContainEqual([supervisor.id, operator.id]);
});

test("an operator reads only their own tasks", async () => {
  const { supervisor, operator, assign } = await fieldTeam(server);
  await assign({ site_label: "Mine" });
  const other = await assign({
    site_label: "Theirs",
    assignee_id: supervisor.id,
  });

  expect(await labelsOf(operator)).toEqual(["Mine"]);
  expect(await labelsOf(operator, `?assignee_id=${supervisor.id}`)).toEqual([]);
  expect(refusalOf(await operator.get(`/tasks/${other.id}`))).toBe(
    "404 not_found",
  );
});

test("another organization's supervisor cannot reach a task", async () => {
  const { id } = await (await fieldTeam(server)).assign();
  const stranger = await server.founder();

  expect(await labelsOf(stranger)).toEqual([]);
  expect(refusalOf(await stranger.post(`/tasks/${id}/cancel`))).toBe(
    "404 not_found",
  );
});

test("the next page goes on in order of due date", async () => {
  const { supervisor, assign } = await fieldTeam(server);
  await assign({ site_label: "Third", due_at: "2099-03-03T16:00:00Z" });
  await assign({ site_label: "First", due_at: "2099-03-01T16:00:00Z" });
  await assign({ site_label: "Second", due_at: "2099-03-02T16:00:00Z" });

  const { next_cursor } = await ok(supervisor.get("/tasks?limit=1"));

  expect(await labelsOf(supervisor, `?cursor=${next_cursor}`)).toEqual([
    "Second",
    "Third",
  ]);
});

test("only a task that is still to do is overdue", async () => {
  const { supervisor, assign } = await fieldTeam(server);
  await assign({ site_label: "Late", due_at: LONG_AGO });
  await assign({ site_label: "In time" });
  const cancelled = await assign({ due_at: LONG_AGO });
  await ok(supervisor.post(`/tasks/${cancelled.id}/cancel`));

  expect(await labelsOf(supervisor, "?only=overdue")).toEqual(["Late"]);
  expect(await ok(supervisor.get("/task-counts"))).toMatchObject({
    to_do: 2,
    overdue: 1,
    open: 2,
    cancelled: 1,
    approved: 0,
  });
});

test("a phone is not sent tasks that ended long ago", async () => {
  const { supervisor, operator, assign } = await fieldTeam(server);
  await assign({ site_label: "Still to do", due_at: LONG_AGO });
  const ended = await assign({ due_at: LONG_AGO });
  await ok(supervisor.post(`/tasks/${ended.id}/cancel`));

  expect(await labelsOf(operator, "?only=current")).toEqual(["Still to do"]);
});

test("tasks are filtered by site", async () => {
  const { supervisor, assign } = await fieldTeam(server);
  const site = await ok(supervisor.post("/sites", { name: "Dock" }));
  await assign({ site_id: site.id });
  await assign();

  expect(await labelsOf(supervisor, `?site_id=${site.id}`)).toEqual(["Dock"]);
});
