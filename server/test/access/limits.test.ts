import { once } from "node:events";
import http from "node:http";
import { json } from "node:stream/consumers";
import { MEGABYTE } from "@fieldwork/core/limits";
import { describe, expect, onTestFinished, test } from "vitest";
import { newFile, send } from "../../../core/test/submissions";
import { publish, serverForFile } from "../harness";
import { ALL_ROUTES, rightfulCaller } from "./matrix";
import { bodySchemaOf, operationsOf } from "./operations";
import { placesIn, withValueAt } from "./places";
import { addressOf, callAs, validRequest } from "./requests";
import { organizationCalled } from "./scene";

const server = await serverForFile();
const org = await organizationCalled(server, "limits");
const operations = await operationsOf(server);
const { founder } = org;

const JSON_ROUTES = ALL_ROUTES.filter((route) =>
  bodySchemaOf(operations.get(route)),
);

const MEGABYTES_BY_ROUTE = {
  ...Object.fromEntries(JSON_ROUTES.map((route) => [route, 1])),
  "PUT /submissions/:id": 2,
  "POST /templates": 10,
  "PUT /templates/:id/draft": 10,
  "POST /templates/import": 10,
  "PUT /organization/logo": 10,
};

/** The body never ends, so only a server that does not wait for all of it can answer. */
async function answerToUnfinished(route, start, headers = {}) {
  const token = rightfulCaller(org, route)?.signIn.access_token;
  const request = http.request(addressOf(await validRequest(org, route)), {
    method: route.split(" ")[0],
    headers: { authorization: `Bearer ${token}`, ...headers },
  });
  onTestFinished(() => void request.destroy());
  request.write(start);
  const [response] = await once(request, "response");
  // Having answered, the server may hang up on the rest of the body.
  request.on("error", () => {});
  return `${response.statusCode} ${(await json(response)).error.message}`;
}

const times = (count, make) => Array.from({ length: count }, (_, i) => make(i));
const outcomeOf = ({ status, body }) => `${status} ${body.error?.message}`;

describe.each(Object.entries(MEGABYTES_BY_ROUTE))("%s", (route, megabytes) => {
  const tooMany = megabytes * MEGABYTE + 1;
  const refusal = `413 This is larger than the limit of ${megabytes} MB.`;

  test("refuses a Content-Length past its limit, before the body comes", async () => {
    expect(
      await answerToUnfinished(route, "{", { "content-length": tooMany }),
    ).toBe(refusal);
  });

  test("refuses a body of unstated length once it passes the limit", async () => {
    expect(await answerToUnfinished(route, Buffer.alloc(tooMany))).toBe(
      refusal,
    );
  });
});

test.each([{ "content-length": 600 * MEGABYTE }, {}])(
  "a file is refused once it passes its declared size, with the headers %o",
  async (headers) => {
    expect(
      await answerToUnfinished("PUT /media/:id", Buffer.alloc(2_001), headers),
    ).toBe("413 More bytes were sent than were declared.");
  },
);

const TEXT = { key: "text", label: "Text", type: "text" };
const saveForm = (fields) =>
  founder.post("/templates", { name: "Large", kind: "audit", fields });
const answer = async (fields, values, details?) =>
  send(founder, await publish(founder, fields), values, details);

function declaring(kind, mime) {
  return (bytes) => {
    const file = { ...newFile("file", "", kind, mime), bytes };
    return answer(
      [{ key: "file", label: "File", type: kind }],
      { file: [file.id] },
      { files: [file] },
    );
  };
}

describe.each([
  {
    what: "fields in a form",
    limit: 2_000,
    refusal: /^400 .*at most 2000 fields/,
    attempt: (count) =>
      saveForm(times(count, (i) => ({ ...TEXT, key: `q${i}` }))),
  },
  {
    what: "options in a form",
    limit: 50_000,
    refusal: /^400 .*at most 50000 options/,
    attempt: (count) =>
      saveForm([
        {
          ...TEXT,
          type: "choice",
          options: times(count, (i) => ({ value: `${i}`, label: `${i}` })),
        },
      ]),
  },
  {
    what: "characters in a label",
    limit: 10_000,
    refusal: /^400 fields.0.label: .*10000 characters/,
    attempt: (count) => saveForm([{ ...TEXT, label: "x".repeat(count) }]),
  },
  {
    what: "characters in a formula",
    limit: 10_000,
    refusal: /^400 fields.0.formula: .*10000 characters/,
    attempt: (count) =>
      saveForm([{ ...TEXT, type: "calculated", formula: "1".repeat(count) }]),
  },
  {
    what: "characters in an answer",
    limit: 10_000,
    refusal: /^422 Text: .*10,?000 characters/,
    attempt: (count) => answer([TEXT], { text: "x".repeat(count) }),
  },
  {
    what: "entries in a repeating section",
    limit: 500,
    refusal: /^422 Units: .*500/,
    attempt: (count) =>
      answer(
        [{ key: "units", label: "Units", type: "section", repeat: {} }, TEXT],
        { units: times(count, () => ({ text: "x" })) },
      ),
  },
  {
    what: "bytes in a photo",
    limit: 20 * MEGABYTE,
    refusal: /^413 .*at most 20 MB/,
    attempt: declaring("photo", "image/jpeg"),
  },
  {
    what: "bytes in a recording",
    limit: 50 * MEGABYTE,
    refusal: /^413 .*at most 50 MB/,
    attempt: declaring("audio", "audio/mp4"),
  },
  {
    what: "bytes in a video",
    limit: 500 * MEGABYTE,
    refusal: /^413 .*at most 500 MB/,
    attempt: declaring("video", "video/mp4"),
  },
  {
    what: "items in a page",
    limit: 200,
    refusal: /^400 limit: .*200/,
    attempt: (count) => founder.get(`/submissions?limit=${count}`),
  },
])("$limit $what", ({ limit, refusal, attempt }) => {
  test("are accepted", async () => {
    expect((await attempt(limit)).status).toBe(200);
  });

  test("and one more are refused, naming the limit", async () => {
    expect(outcomeOf(await attempt(limit + 1))).toMatch(refusal);
  });
});

/** Puts `json` in the place of each list and object of a valid body. Answers where the server failed. */
async function failuresWith(route, json) {
  const request = await validRequest(org, route);
  const failures = [];
  for (const { keys, value } of placesIn(request.body)) {
    if (typeof value !== "object") continue;
    const text = JSON.stringify(withValueAt(request.body, keys, "HERE"));
    const body = Buffer.from(text.replace('"HERE"', json));
    const { status } = await callAs(rightfulCaller(org, route), {
      ...request,
      body,
    });
    if (status >= 500) failures.push(keys.join("."));
  }
  return failures;
}

describe.each(JSON_ROUTES)("within its size limit, %s copes with", (route) => {
  test("lists nested 50,000 deep", async () => {
    expect(
      await failuresWith(route, "[".repeat(50_000) + "]".repeat(50_000)),
    ).toEqual([]);
  });

  test("a list of 200,000 wrong items", async () => {
    expect(
      await failuresWith(route, JSON.stringify(Array(200_000).fill(0))),
    ).toEqual([]);
  });
});

test("a template with four million faults is refused without listing them", async () => {
  const reply = await saveForm([
    { ...TEXT, options: Array(4_000_000).fill(0) },
  ]);

  expect(outcomeOf(reply)).toMatch(/^400 .*too many values/);
});
