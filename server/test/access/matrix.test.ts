import { describe, expect, test } from "vitest";
import { createApp } from "../../src/app";
import { ok, serverForFile } from "../harness";
import {
  ALL_ROUTES,
  LINK_ROUTES,
  MATRIX,
  MEMBER_ROUTES,
  OPEN_ROUTES,
  rowsOf,
} from "./matrix";
import { operationsOf } from "./operations";
import { call, callAs, validRequest } from "./requests";
import { organizationCalled } from "./scene";
import { tokensOfEveryKind } from "./tokens";

const server = await serverForFile();
const [ours, theirs] = await Promise.all([
  organizationCalled(server, "confidential"),
  organizationCalled(server, "elsewhere"),
]);
const { admin, designer, supervisor, operator, owner } = ours;
const colleagues = { admin, designer, supervisor, operator, owner };
const callers = { outsider: theirs.founder, ...colleagues };
const tokens = await tokensOfEveryKind(ours);
const operations = await operationsOf(server);

const deactivated = await ours.join(...ours.founder.roles);
await ok(admin.patch(`/members/${deactivated.id}`, { active: false }));

async function statusByCaller(route) {
  const statuses = {};
  let request;
  for (const [name, member] of Object.entries(callers)) {
    request ??= await validRequest(ours, route);
    const { status } = await callAs(member, request);
    statuses[name] = String(status);
    // Only a success can use a request up.
    if (status < 300) request = undefined;
  }
  return statuses;
}

/** The names of those `candidates` for which `holds` answers true. */
async function namesWhere(candidates, holds) {
  const names = [];
  for (const [name, candidate] of Object.entries(candidates))
    if (await holds(candidate)) names.push(name);
  return names;
}

const kindsAcceptedBy = (send) =>
  namesWhere(tokens, async (token) => (await send(token)).status !== 401);

describe("the matrix lists", () => {
  test("every route of the app", () => {
    const routes = createApp(server.parts)
      .routes.map(({ method, path }) => `${method} ${path}`)
      .filter((route) => route !== "ALL /*");

    expect([...new Set(routes)].sort()).toEqual(ALL_ROUTES.toSorted());
  });

  test("every route of the OpenAPI document", () => {
    expect([...operations.keys(), "GET /openapi.json"].sort()).toEqual(
      ALL_ROUTES.toSorted(),
    );
  });

  test("as members' routes those that the document gives an access token", () => {
    const secured = [...operations.keys()].filter(
      (route) => operations.get(route).security?.length !== 0,
    );

    expect(secured.sort()).toEqual(MEMBER_ROUTES.toSorted());
  });
});

describe.each(MATRIX)("$route", ({ route, ...statuses }) => {
  test("answers each caller as the matrix says", async () => {
    expect(await statusByCaller(route)).toEqual(statuses);
  });

  test("takes an access token and no other kind", async () => {
    const request = await validRequest(ours, route);

    expect(await kindsAcceptedBy((token) => call(request, token))).toEqual([
      "access",
    ]);
  });

  test("refuses a deactivated member who had every role", async () => {
    const reply = await callAs(deactivated, await validRequest(ours, route));

    expect(reply).toMatchObject({ status: 403, code: "account_inactive" });
  });
});

test.each(OPEN_ROUTES)("%s needs no access token", async (route) => {
  const { status } = await call(await validRequest(ours, route));

  expect(status).toBeLessThan(300);
});

test.each(
  rowsOf(`
    route                            | part  | field         | kind
    POST /auth/refresh               | body  | refresh_token | refresh
    POST /organizations              | body  | signup_token  | signup
    POST /invitations/:id/accept     | body  | signup_token  | signup
    GET /media/:id/file              | query | token         | fileLink
    GET /media/:id/thumbnail         | query | token         | fileLink
    GET /reports/:id/file            | query | token         | reportLink
    GET /reports/:id/media/:media_id | query | token         | linkInReport
  `),
)("$route takes a $kind token and no other kind", async (row) => {
  const { route, part, field, kind } = row;
  const request = await validRequest(ours, route);

  const accepted = await kindsAcceptedBy((token) =>
    call({ ...request, [part]: { ...request[part], [field]: token } }),
  );

  expect(accepted).toEqual([kind]);
});

describe.each(LINK_ROUTES)("%s", (route) => {
  test("is not opened by the token of another organization's link", async () => {
    const request = await validRequest(ours, route);
    const { query } = await validRequest(theirs, route);

    expect((await call({ ...request, query })).status).toBe(401);
  });

  test("is not opened by signing in", async () => {
    const request = { ...(await validRequest(ours, route)), query: {} };

    expect((await callAs(ours.founder, request)).status).toBe(401);
  });
});

test("a link in a report opens no other file of the same organization", async () => {
  const request = await validRequest(ours, "GET /reports/:id/media/:media_id");
  const { photo } = await ours.make.submission();

  expect((await call({ ...request, media_id: photo.id })).status).toBe(401);
});

test.each([
  ["/tasks", ["supervisor", "owner"]],
  ["/tasks?assignee_id=OWNER", ["supervisor", "owner"]],
  ["/submissions", ["supervisor", "owner"]],
  ["/submissions?author_id=OWNER", ["supervisor", "owner"]],
  ["/actions", ["supervisor", "owner"]],
  ["/actions?owner_id=OWNER", ["supervisor", "owner"]],
  ["/site-actions", ["supervisor", "operator", "owner"]],
  ["/standings", ["owner"]],
  ["/action-standings", ["owner"]],
])("%s shows an operator's work to %j", async (path, readers) => {
  await callAs(owner, await validRequest(ours, "POST /actions/:id/complete"));

  const shownTo = await namesWhere(colleagues, async (member) => {
    const { body } = await member.get(path.replace("OWNER", owner.id));
    return body.items?.length > 0;
  });

  expect(shownTo).toEqual(readers);
});

test.each(["/templates?limit=200", "/templates/DRAFT"])(
  "%s shows an unpublished template to designers alone",
  async (path) => {
    const { id } = await ours.make.draft();

    const shownTo = await namesWhere(callers, async (member) => {
      const { body } = await member.get(path.replace("DRAFT", id));
      return JSON.stringify(body).includes(id);
    });

    expect(shownTo).toEqual(["designer"]);
  },
);
