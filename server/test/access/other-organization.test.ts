import { randomUUID } from "node:crypto";
import { id } from "@fieldwork/core/api/common";
import { expect, test } from "vitest";
import { download, read, submit } from "../../../core/test/submissions";
import { ok, serverForFile } from "../harness";
import { MATRIX, MEMBER_ROUTES, rightfulCaller, rowsOf } from "./matrix";
import { operationsOf, queryNamesOf } from "./operations";
import { placesIn } from "./places";
import { callAs, validRequest } from "./requests";
import { organizationCalled } from "./scene";

const server = await serverForFile();
const [ours, theirs] = await Promise.all([
  organizationCalled(server, "confidential"),
  organizationCalled(server, "elsewhere"),
]);
const operations = await operationsOf(server);

// An id that names something is 404. An id that the sender chooses for
// something new makes a record of their own, or is 409. A submission with a
// task takes that task's site, whatever its `site_id`.
const IDS_IN_BODIES = rowsOf(`
  route                      | field                        | status
  POST /templates            | id                           | 409
  POST /tasks                | template_id                  | 404
  POST /tasks                | assignee_id                  | 404
  POST /tasks                | site_id                      | 404
  PATCH /tasks/:id           | assignee_id                  | 404
  POST /schedules            | template_id                  | 404
  POST /schedules            | assignee_id                  | 404
  POST /schedules            | site_id                      | 404
  PUT /schedules/:id         | template_id                  | 404
  PUT /schedules/:id         | assignee_id                  | 404
  PUT /schedules/:id         | site_id                      | 404
  PUT /submissions/:id       | template_version_id          | 404
  PUT /submissions/:id       | task_id                      | 404
  PUT /submissions/:id       | site_id                      | 200
  PUT /submissions/:id       | values.photo.0               | 200
  PUT /submissions/:id       | media.0.id                   | 200
  PUT /submissions/:id       | remarks.rail.action.id       | 200
  PUT /submissions/:id       | remarks.rail.action.owner_id | 404
  POST /actions              | id                           | 200
  POST /actions              | owner_id                     | 404
  POST /actions              | submission_id                | 404
  PATCH /actions/:id         | owner_id                     | 404
  POST /actions/:id/complete | id                           | 200
  POST /actions/:id/complete | photos.0.id                  | 200
  POST /reports              | template_id                  | 404
  POST /reports              | filter.author_id             | 404
  POST /reports              | filter.site_id               | 404
  POST /report-layouts       | template_id                  | 404
  PUT /report-layouts/:id    | template_id                  | 404
`);

/** The ids in a request's body, by field. */
function idsIn({ body }) {
  return Object.fromEntries(
    placesIn(body)
      .filter(({ value }) => id.safeParse(value).success)
      .map(({ keys, value }) => [keys.join("."), value]),
  );
}

/** Their valid request, but for one id, which is of a record of ours. */
async function theirRequestWithOurId(route, field) {
  const our = await validRequest(ours, route);
  await callAs(rightfulCaller(ours, route), our);
  const their = await validRequest(theirs, route);
  const json = JSON.stringify(their.body).replaceAll(
    idsIn(their)[field],
    idsIn(our)[field],
  );
  return { ...their, body: JSON.parse(json) };
}

test("every id in a valid request's body is in the table", async () => {
  const requests = await Promise.all(
    MEMBER_ROUTES.map((route) => validRequest(ours, route)),
  );

  const found = requests.flatMap((request) =>
    Object.keys(idsIn(request)).map((field) => `${request.route} ${field}`),
  );

  expect(found.sort()).toEqual(
    IDS_IN_BODIES.map(({ route, field }) => `${route} ${field}`).sort(),
  );
});

test.each(IDS_IN_BODIES)(
  "$route with another organization's $field answers $status, and tells nothing",
  async ({ route, field, status }) => {
    const request = await theirRequestWithOurId(route, field);

    const reply = await callAs(rightfulCaller(theirs, route), request);

    expect(reply.status).toBe(Number(status));
    expect(reply.text).not.toContain("confidential");
  },
);

test("a submission with no task cannot name another organization's site", async () => {
  const sending = submit(
    theirs.owner,
    theirs.version,
    {},
    { site_id: ours.site_id },
  );

  await expect(sending).rejects.toThrow("There is no such site.");
});

test("a report cannot be of another organization's submission", async () => {
  const { status } = await theirs.founder.post("/reports", {
    template_id: theirs.version.template_id,
    filter: { submission_id: ours.submission.id },
    format: "csv",
  });

  expect(status).toBe(404);
});

test("declaring another organization's submission and file as one's own does not open the file", async () => {
  const { id, photo } = await ours.make.submission();
  await ok(
    theirs.owner.put(
      `/submissions/${id}`,
      await theirs.bodies.submission(photo),
    ),
  );

  const [theirCopy] = (await read(theirs.owner, { id })).media;
  const [ourCopy] = (await read(ours.owner, { id })).media;

  expect((await fetch(theirCopy.url)).status).toBe(404);
  expect(await download(server, ourCopy.url)).toEqual(photo.content);
});

test("declaring a colleague's file as one's own is refused", async () => {
  const { photo } = ours.submission;

  const sending = submit(
    ours.operator,
    ours.version,
    { photo: [photo.id] },
    { files: [photo] },
  );

  await expect(sending).rejects.toThrow("already belongs to another file");
});

const READS = MATRIX.filter(
  ({ route, outsider }) => route.startsWith("GET") && outsider === "200",
);

test.each(READS)(
  "$route holds nothing of another organization",
  async ({ route }) => {
    const { text } = await callAs(
      theirs.founder,
      await validRequest(theirs, route),
    );

    expect(text).not.toContain("confidential");
    expect(text).not.toContain(ours.founder.org_id);
  },
);

const OUR_IDS = {
  assignee_id: ours.owner.id,
  author_id: ours.owner.id,
  owner_id: ours.owner.id,
  schedule_id: await ours.make.schedule(),
  site_id: ours.site_id,
  submission_id: ours.submission.id,
  template_id: ours.version.template_id,
};

const FILTERS = MEMBER_ROUTES.flatMap((route) =>
  queryNamesOf(operations.get(route))
    .filter((name) => name.endsWith("_id"))
    .map((name) => ({ route, name })),
);

test.each(FILTERS)(
  "$route takes another organization's $name for one that does not exist",
  async ({ route, name }) => {
    const request = await validRequest(theirs, route);
    const filteredBy = (id) =>
      callAs(theirs.founder, { ...request, query: { [name]: id } });

    expect(await filteredBy(OUR_IDS[name])).toEqual(
      await filteredBy(randomUUID()),
    );
  },
);

test("every table but the two that sign-in uses names its organization", async () => {
  const { rows } = await server.parts.pool.query(`
    select table_name from information_schema.columns
    where table_schema = 'public' and table_name !~ '^(kysely_|organizations$)'
    group by 1 having not bool_or(column_name = 'org_id') order by 1`);

  expect(rows.map((row) => row.table_name)).toEqual([
    "rate_limits",
    "sign_in_codes",
  ]);
});

test("no foreign key can point into another organization", async () => {
  const { rows } = await server.parts.pool.query(`
    select conname from pg_constraint
    where contype = 'f' and connamespace = 'public'::regnamespace
      and pg_get_constraintdef(oid) not like 'FOREIGN KEY (org_id%'`);

  expect(rows).toEqual([]);
});
