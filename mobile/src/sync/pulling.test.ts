import { afterEach, expect, test, vi } from "vitest";
import { sendBack, submit } from "../../../core/test/submissions";
import { cutOff } from "../../test/device/network";
import { ok, publish } from "../../test/server";
import { crew, FIELDS, fillIn, stored, sync } from "../../test/steps/fieldwork";
import { listColleagues } from "../store/colleagues";
import { listMirrored } from "../store/mirror";
import { standingsMirror } from "../store/standings";
import { listReturned } from "../store/submissions";
import { listTemplates } from "../store/templates";

afterEach(() => vi.useRealTimers());

const rowsWritten = (phone) =>
  stored(phone, (sql) => sql.all("select total_changes()"));

async function templateNames(phone) {
  return (await stored(phone, listTemplates)).map((template) => template.name);
}

function recordStatuses(phone) {
  const statuses = [];
  phone.network.intercept(async (request, pass) => {
    const response = await pass();
    statuses.push(`${request.path.split("?")[0]} ${response.status}`);
    return response;
  });
  return statuses;
}

/** A crew whose phone is in front, with its stream open and nothing left to do. */
async function listeningCrew() {
  const scene = await crew();
  const statuses = recordStatuses(scene.phone);
  scene.phone.system.setForeground(true);
  await expect.poll(() => statuses).toContain("/auth/refresh 200");
  await sync(scene.phone);
  scene.phone.network.requests.length = 0;
  return scene;
}

/** The next stream opens, and then carries nothing. Gives its request. */
function deadenNextStream(phone) {
  return new Promise((opened) =>
    phone.network.interceptOnce("GET /events", (request) => {
      const body = new ReadableStream(
        {
          start: (stream) =>
            request.signal.addEventListener("abort", () => stream.error()),
          pull: () => opened(request),
        },
        { highWaterMark: 0 },
      );
      return new Response(body, {
        headers: { "content-type": "text/event-stream" },
      });
    }),
  );
}

test("a sync with nothing new downloads no list and writes no row", async () => {
  const { phone } = await crew();
  await fillIn(phone, { photos: 1 });
  await sync(phone);
  const before = await rowsWritten(phone);
  const statuses = recordStatuses(phone);

  await sync(phone);

  expect(new Set(statuses.map((line) => line.slice(-3)))).toEqual(
    new Set(["304"]),
  );
  expect(await rowsWritten(phone)).toEqual(before);
});

test("of a long list, only the page that changed is downloaded, and the rest is kept", async () => {
  const { phone, operator, version } = await crew();
  await Promise.all(
    Array.from({ length: 201 }, () => submit(operator, version, {})),
  );
  await sync(phone);
  await submit(operator, version, {});
  const statuses = recordStatuses(phone);

  await phone.session.sync.catchUp(["submission"]);

  expect(statuses.filter((line) => line.startsWith("/standings"))).toEqual([
    "/standings 304",
    "/standings 200",
  ]);
  expect(await stored(phone, listMirrored, standingsMirror)).toHaveLength(202);
});

test("colleagues' names are kept for use offline", async () => {
  const { phone } = await crew();

  expect(await stored(phone, listColleagues)).toMatchObject([
    { display_name: "Fran Founder" },
    { display_name: "Sam Colleague" },
  ]);
});

test("a form is not listed until its version is on the phone", async () => {
  const { phone, supervisor } = await crew();
  await publish(supervisor, FIELDS, { name: "Audit" });
  phone.network.interceptOnly("GET /template-versions", cutOff);

  await sync(phone);

  expect(await templateNames(phone)).toEqual(["Site check"]);
});

test("one list that cannot be pulled does not hold up the others", async () => {
  const { phone, supervisor } = await crew();
  const sent = await fillIn(phone);
  await sync(phone);
  await ok(sendBack(supervisor, sent));
  phone.network.interceptOnly("GET /templates", cutOff);

  await phone.session.sync.pull();

  expect(await stored(phone, listReturned)).toHaveLength(1);
});

test("a newly published form arrives by itself, and no unrelated list is pulled", async () => {
  const { phone, supervisor } = await listeningCrew();

  await publish(supervisor, FIELDS, { name: "Audit" });

  await expect
    .poll(() => templateNames(phone))
    .toEqual(["Audit", "Site check"]);
  expect(phone.network.requestsLike("GET /members")).toEqual([]);
});

test("a change of roles reaches an open app", async () => {
  const { phone, supervisor, operator } = await listeningCrew();

  await ok(
    supervisor.patch(`/members/${operator.id}`, { roles: ["supervisor"] }),
  );

  await expect.poll(() => phone.session.member.roles).toEqual(["supervisor"]);
});

test("deactivation signs an open app out", async () => {
  const { phone, supervisor, operator } = await listeningCrew();

  await ok(supervisor.patch(`/members/${operator.id}`, { active: false }));

  await expect.poll(() => phone.session).toBeUndefined();
});

test.each([
  ["in the background", (phone) => phone.system.setForeground(false)],
  ["offline", (phone) => phone.network.become("offline")],
])("the stream is closed %s", async (_name, leave) => {
  const { phone } = await crew();
  const opening = deadenNextStream(phone);
  phone.system.setForeground(true);
  const { signal } = await opening;

  leave(phone);

  expect(signal.aborted).toBe(true);
});

test("a line that has gone silent is replaced, and what it missed is fetched", async () => {
  const { phone, supervisor } = await crew();
  vi.useFakeTimers({
    toFake: ["setTimeout", "clearTimeout"],
    shouldAdvanceTime: true,
  });
  const opening = deadenNextStream(phone);
  phone.system.setForeground(true);
  await opening;
  await sync(phone);
  await publish(supervisor, FIELDS, { name: "Audit" });

  await vi.advanceTimersByTimeAsync(50_000);

  await expect
    .poll(() => templateNames(phone))
    .toEqual(["Audit", "Site check"]);
});

test("the live stream closes when the app goes to the background", async () => {
  const { phone } = await crew();
  const lines = [];
  phone.network.interceptOnly("GET /events", ({ signal }, pass) => {
    lines.push(signal);
    return pass();
  });
  phone.system.setForeground(true);

  phone.system.setForeground(false);

  expect(lines.map((line) => line.aborted)).toEqual([true]);
});
