// To search further: ODD_RUNS=40 ODD_SEED=7 npx vitest run odd-requests --testTimeout=0
import { REPORT_FORMATS } from "@fieldwork/core/api/reports";
import fc from "fast-check";
import { expect, test } from "vitest";
import { makeReport } from "../../../core/test/reports";
import { send } from "../../../core/test/submissions";
import { serverForFile } from "../harness";
import { ALL_ROUTES, rightfulCaller } from "./matrix";
import { oddId, oddQueryValueFor, oddValueFor } from "./odd-values";
import { operationsOf, queryNamesOf } from "./operations";
import { placesIn, withValueAt } from "./places";
import { callAs, validRequest } from "./requests";
import { organizationCalled } from "./scene";

const RUNS_PER_INPUT = Number(process.env.ODD_RUNS ?? 4);
const SEED = Number(process.env.ODD_SEED ?? 1);

const server = await serverForFile();
const org = await organizationCalled(server, "odd");
const operations = await operationsOf(server);

/** For each id, query parameter and part of the body, the odd values to put there. */
function inputsOf(request) {
  const at = (keys, values) => values.map((value) => ({ keys, value }));
  const ids = request.route.match(/(?<=:)\w+/g) ?? [];
  const queries = queryNamesOf(operations.get(request.route));
  const places = request.body ? placesIn(request.body, ["body"]) : [];
  return [
    ...ids.map((name) => at([name], oddId)),
    ...queries.map((name) => at(["query", name], oddQueryValueFor(name))),
    ...places.map(({ keys, value }) => at(keys, oddValueFor(value))),
  ];
}

function oddChangesTo(request) {
  const { route } = request;
  // Each import starts a process, and the importer has property tests of its own.
  const numRuns = route === "POST /templates/import" ? 1 : RUNS_PER_INPUT;
  const firstSeed = SEED * 1_000 + route.length;
  return inputsOf(request).flatMap((input, index) =>
    fc.sample(input, { numRuns, seed: firstSeed + index }),
  );
}

/** Sends valid requests with one input made odd. Answers with those that the server failed on. */
async function failuresOf(route, attempt = callAs) {
  const failures = [];
  let request = await validRequest(org, route);
  for (const { keys, value } of oddChangesTo(request)) {
    const odd = withValueAt(request, keys, value);
    const { status } = await attempt(rightfulCaller(org, route), odd);
    if (status >= 500) failures.push({ [keys.join(".")]: value });
    if (status < 300 && !route.startsWith("GET"))
      request = await validRequest(org, route);
  }
  return failures;
}

/** A draft is hardly checked, so its odd parts show only in use. Answers with the last reply. */
async function createAndUseTemplate(designer, request) {
  const created = await callAs(designer, request);
  if (created.status !== 200) return created;
  const path = `/templates/${JSON.parse(created.text).id}`;

  const published = await designer.post(`${path}/publish`);
  if (published.status !== 200) return published;

  const sent = await send(org.owner, published.body, {
    depth: 2,
    rail: "fail",
  });
  if (sent.status !== 200) return sent;
  return org.supervisor.get(`${path}/analytics`);
}

// Reads come last, so that they also meet the odd values that were stored.
const reads = ALL_ROUTES.filter((route) => route.startsWith("GET"));
const writes = ALL_ROUTES.filter((route) => !reads.includes(route));

test.each([...writes, ...reads])(
  "%s never fails on odd input",
  async (route) => {
    expect(await failuresOf(route)).toEqual([]);
  },
);

test("an odd template never fails when it is published, filled in and analysed", async () => {
  expect(await failuresOf("POST /templates", createAndUseTemplate)).toEqual([]);
});

test.each(REPORT_FORMATS)(
  "the odd submissions make a report as %s",
  async (format) => {
    expect((await makeReport(org.founder, org.version, format)).state).toBe(
      "ready",
    );
  },
);
