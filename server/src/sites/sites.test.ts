import { expect, test } from "vitest";
import { fieldTeam } from "../../../core/test/tasks";
import { ok, refusalOf, serverForFile } from "../../test/harness";

const server = await serverForFile();

async function teamWithDock() {
  const team = await fieldTeam(server);
  const dock = await ok(
    team.supervisor.post("/sites", { name: "Dock", lat: 44.4, lng: 8.9 }),
  );
  return {
    ...team,
    dock,
    changeDock: (change) => team.supervisor.patch(`/sites/${dock.id}`, change),
  };
}

test("an operator reads the sites but cannot add one", async () => {
  const { operator } = await teamWithDock();

  expect((await ok(operator.get("/sites"))).items).toMatchObject([
    { name: "Dock", lat: 44.4, lng: 8.9 },
  ]);
  expect(refusalOf(await operator.post("/sites", { name: "Yard" }))).toBe(
    "403 forbidden",
  );
});

test("another organization neither sees nor edits a site", async () => {
  const { dock } = await teamWithDock();
  const stranger = await server.founder();

  expect((await ok(stranger.get("/sites"))).items).toEqual([]);
  expect(
    refusalOf(await stranger.patch(`/sites/${dock.id}`, { name: "Ours" })),
  ).toBe("404 not_found");
});

test("two sites cannot share a name, however it is typed", async () => {
  const { supervisor } = await teamWithDock();

  const reply = await supervisor.post("/sites", { name: " dock " });

  expect(reply.body.error.fields).toEqual({
    name: "Another site already has this name.",
  });
});

test("an archived site frees its name", async () => {
  const { supervisor, changeDock } = await teamWithDock();
  await ok(changeDock({ archived: true }));

  expect((await supervisor.post("/sites", { name: "Dock" })).status).toBe(200);
});

test("an edit cannot leave half a position", async () => {
  const { changeDock } = await teamWithDock();

  expect(refusalOf(await changeDock({ lat: null }))).toBe("422 broken_rule");
});

test("a task at a saved site takes its name and position", async () => {
  const { assign, dock } = await teamWithDock();

  expect(await assign({ site_id: dock.id })).toMatchObject({
    site_label: "Dock",
    site_lat: 44.4,
    site_lng: 8.9,
  });
});

test("an archived site takes no new task", async () => {
  const { assign, dock, changeDock } = await teamWithDock();
  await ok(changeDock({ archived: true }));

  await expect(assign({ site_id: dock.id })).rejects.toThrow(
    "This site is archived",
  );
});

test("a site's new name reaches only tasks that are still to do", async () => {
  const { supervisor, assign, dock, changeDock } = await teamWithDock();
  const open = await assign({ site_id: dock.id });
  const ended = await assign({ site_id: dock.id });
  await ok(supervisor.post(`/tasks/${ended.id}/cancel`));

  await ok(changeDock({ name: "Pier" }));

  expect((await ok(supervisor.get(`/tasks/${open.id}`))).site_label).toBe(
    "Pier",
  );
  expect((await ok(supervisor.get(`/tasks/${ended.id}`))).site_label).toBe(
    "Dock",
  );
});
