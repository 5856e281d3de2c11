import { expect, test } from "vitest";
import { submit } from "../../../core/test/submissions";
import { fieldTeam } from "../../../core/test/tasks";
import { ok, refusalOf, serverForFile } from "../../test/harness";

const server = await serverForFile();

test("time is added up by member and by template, the longest first", async () => {
  const { supervisor, operator, version } = await fieldTeam(server);
  await submit(supervisor, version, {}, { duration_s: 100 });
  await submit(operator, version, {}, { duration_s: 60 });
  await submit(operator, version, {}, { duration_s: 90 });

  expect(await ok(supervisor.get("/time-spent"))).toMatchObject({
    by_member: [
      { name: "Olga Operator", submissions: 2, duration_s: 150 },
      { name: "Fran Founder", submissions: 1, duration_s: 100 },
    ],
    by_template: [{ name: "Scaffold check", submissions: 3, duration_s: 250 }],
  });
});

test("a range is made of the organization's days", async () => {
  server.clock.aheadMs = Date.parse("2028-01-12T12:00:00Z") - Date.now();
  const { supervisor, operator, version } = await fieldTeam(server);
  await submit(
    operator,
    version,
    {},
    { submitted_at: "2028-01-09T23:30:00Z", duration_s: 60 },
  );
  await submit(
    operator,
    version,
    {},
    { submitted_at: "2028-01-10T23:30:00Z", duration_s: 90 },
  );

  const { by_member } = await ok(
    supervisor.get("/time-spent?from=2028-01-10&to=2028-01-10"),
  );

  expect(by_member).toMatchObject([{ duration_s: 60 }]);
});

test("only its own supervisors see an organization's time", async () => {
  const { operator, version } = await fieldTeam(server);
  await submit(operator, version, {});
  const stranger = await server.founder();

  expect(await ok(stranger.get("/time-spent"))).toEqual({
    by_member: [],
    by_template: [],
  });
  expect(refusalOf(await operator.get("/time-spent"))).toBe("403 forbidden");
});
