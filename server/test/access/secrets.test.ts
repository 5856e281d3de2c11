import { once } from "node:events";
import http from "node:http";
import { afterAll, beforeEach, expect, onTestFinished, test } from "vitest";
import { send } from "../../../core/test/submissions";
import { newEmail } from "../harness";
import { startTestServer } from "../test-server";
import { ALL_ROUTES, rightfulCaller } from "./matrix";
import { callAs, validRequest } from "./requests";
import { organizationCalled } from "./scene";

const server = await startTestServer({
  onMail({ recipient, subject }) {
    if (recipient.startsWith("refused")) throw new Error(`Spam: ${subject}`);
  },
});
afterAll(() => server.stop());
beforeEach(() => void server.logLines.splice(0));

const org = await organizationCalled(server, "confidential");
const { pool } = server.parts;

const logged = () => server.logLines.map((line) => JSON.parse(line));
const logText = () => server.logLines.join("");

async function callEveryRoute() {
  for (const route of ALL_ROUTES)
    await callAs(rightfulCaller(org, route), await validRequest(org, route));
}

/** Every row of the app's tables and of the job queue's. */
async function databaseText() {
  const { rows } = await pool.query(`
    select table_to_xml(format('%I.%I', schemaname, tablename)::regclass, false, true, '')
    from pg_tables where schemaname in ('public', 'pgboss')`);
  return JSON.stringify(rows);
}

test("a request is logged by its route's pattern, and by nothing that was sent", async () => {
  await callEveryRoute();

  const routes = logged().map(({ method, route }) => `${method} ${route}`);
  expect(new Set(routes)).toEqual(new Set(ALL_ROUTES));
  expect([...new Set(logged().flatMap(Object.keys))].join(" ")).toBe(
    "level time pid hostname method route status ms msg",
  );
});

test("a database error that quotes an answer is logged without it", async () => {
  await pool.query(
    `alter table submissions add constraint broken check (("values"->>'note')::int > 0) not valid`,
  );
  onTestFinished(() =>
    pool.query("alter table submissions drop constraint broken"),
  );

  await send(org.owner, org.version, { note: "confidential" });

  expect(logText()).toContain("request failed");
  expect(logText()).not.toContain("confidential");
});

test("a mail server's refusal that quotes the code is logged without it", async () => {
  const email = newEmail("refused");

  await server.client().post("/auth/code", { email });

  expect(logText()).toContain("a sign-in code was not mailed");
  expect(logText()).not.toMatch(new RegExp(`\\b${server.lastCode(email)}\\b`));
});

test("a request that is cut off is not logged as the server's failure", async () => {
  const request = http.request(`${server.url}/auth/code`, {
    method: "POST",
    headers: { "content-length": 100, expect: "100-continue" },
  });
  await once(request, "continue");

  request.on("error", () => {}).destroy();

  await expect.poll(logged).toMatchObject([{ status: 400 }]);
});

test("the database holds neither a code nor a refresh token", async () => {
  const email = newEmail();
  const code = await server.askForCode(email);

  const stored = await databaseText();

  expect(stored).toContain(email);
  expect(stored).not.toMatch(new RegExp(`[^\\w.]${code}\\b`));
  expect(stored).not.toContain(org.founder.signIn.refresh_token);
});
