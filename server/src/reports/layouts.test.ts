import { expect, test } from "vitest";
import { newPhoto } from "../../../core/test/submissions";
import { ok, refusalOf, serverForFile } from "../../test/harness";
import { NUMBER, sceneWith, TEXT } from "../../test/reports";

const server = await serverForFile();

async function savedLayout() {
  const { fran, version } = await sceneWith(server, [TEXT, NUMBER]);
  const request = {
    template_id: version.template_id,
    title: "Short",
    fields: ["number"],
  };
  const { id } = await ok(fran.post("/report-layouts", request));
  return { fran, request, path: `/report-layouts/${id}` };
}

async function layoutsOf(member) {
  return (await ok(member.get("/report-layouts"))).items;
}

test("a supervisor reads an admin's layout, and cannot change it", async () => {
  const { fran, request, path } = await savedLayout();
  const supervisor = await server.colleague(fran, ["supervisor"]);

  expect(await layoutsOf(supervisor)).toMatchObject([
    { title: "Short", fields: ["number"] },
  ]);
  expect(refusalOf(await supervisor.put(path, request))).toBe("403 forbidden");
});

test("an admin changes a layout", async () => {
  const { fran, request, path } = await savedLayout();

  await ok(fran.put(path, { ...request, fields: ["number", "text"] }));

  expect(await layoutsOf(fran)).toMatchObject([{ fields: ["number", "text"] }]);
});

test("an admin deletes a layout", async () => {
  const { fran, path } = await savedLayout();

  await ok(fran.delete(path));

  expect(await layoutsOf(fran)).toEqual([]);
});

test("another organization reaches neither a layout nor its template", async () => {
  const { request, path } = await savedLayout();
  const stranger = await server.founder();

  expect(await layoutsOf(stranger)).toEqual([]);
  expect((await stranger.delete(path)).status).toBe(404);
  expect((await stranger.post("/report-layouts", request)).status).toBe(404);
});

test("a layout can choose among the fields of every version", async () => {
  const scene = await sceneWith(server, [TEXT]);
  await scene.republish([NUMBER]);

  const { items } = await ok(
    scene.fran.get(`/templates/${scene.version.template_id}/report-fields`),
  );

  expect(items).toMatchObject([
    { key: "number", removed: false },
    { key: "text", removed: true },
  ]);
});

test("a removed logo is gone", async () => {
  const fran = await server.founder();
  await ok(fran.put("/organization/logo", newPhoto("logo").content));

  await ok(fran.delete("/organization/logo"));

  expect(await ok(fran.get("/organization/logo"))).toEqual({ url: null });
});

test("an SVG, which can hold a script, is refused as a logo", async () => {
  const fran = await server.founder();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';

  expect(
    refusalOf(await fran.put("/organization/logo", Buffer.from(svg))),
  ).toBe("422 broken_rule");
});
