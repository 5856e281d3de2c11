import { expect, test } from "vitest";
import {
  newPhoto,
  send,
  sendBack,
  submit,
  upload,
} from "../../../core/test/submissions";
import { ok, publish, serverForFile } from "../../test/harness";

const server = await serverForFile();

async function scene() {
  const founder = await server.founder();
  const version = await publish(founder, [
    { key: "photos", label: "Photos", type: "photo" },
  ]);
  return { founder, version };
}

async function listedIds(member, query = "") {
  const { items } = await ok(member.get(`/standings${query}`));
  return items.map((standing) => standing.id);
}

function age({ id }, days) {
  return server.parts.pool.query(
    "update submissions set received_at = now() - make_interval(days => $2) where id = $1",
    [id, days],
  );
}

test("even a supervisor's standings are only their own", async () => {
  const { founder, version } = await scene();
  await submit(await server.colleague(founder, ["operator"]), version, {});
  const own = await submit(founder, version, {});

  expect(await listedIds(founder)).toEqual([own.id]);
});

test("a standing names the files that have not arrived", async () => {
  const { founder, version } = await scene();
  const files = [newPhoto("photos"), newPhoto("photos")];
  await ok(
    send(founder, version, { photos: [files[0].id, files[1].id] }, { files }),
  );
  await ok(upload(founder, files[0]));

  const { items } = await ok(founder.get("/standings"));

  expect(items[0].missing_media).toEqual([files[1].id]);
});

test("a submission leaves the list after 30 days", async () => {
  const { founder, version } = await scene();
  const recent = await submit(founder, version, {});
  await age(recent, 29);
  await age(await submit(founder, version, {}), 31);

  expect(await listedIds(founder)).toEqual([recent.id]);
});

test("a returned submission stays listed however old it is", async () => {
  const { founder, version } = await scene();
  const returned = await submit(founder, version, {});
  await ok(sendBack(founder, returned));
  await age(returned, 400);

  expect(await listedIds(founder)).toEqual([returned.id]);
});

test("the second page goes on where the first ended", async () => {
  const { founder, version } = await scene();
  await age(await submit(founder, version, {}), 1);
  const last = await submit(founder, version, {});
  const { next_cursor } = await ok(founder.get("/standings?limit=1"));

  expect(await listedIds(founder, `?cursor=${next_cursor}`)).toEqual([last.id]);
});
