import { beforeAll, describe, expect, test } from "vitest";
import { templateWith } from "../../test/analytics";
import { ok, refusalOf, serverForFile } from "../../test/harness";

const server = await serverForFile();

const at = (lat, lng) => ({ where: { source: "manual", lat, lng } });

async function placed(answers) {
  const template = await templateWith(server, [
    { key: "where", label: "Where", type: "gps" },
  ]);
  return { ...template, receipts: await template.sendAll(answers) };
}

const sorted = (numbers) => numbers.toSorted((a, b) => a - b);

test("a submission with coordinates is a pin, and one without is not", async () => {
  const typedAddress = { where: { source: "manual", address: "Gate 3" } };
  const template = await placed([at(0, 0), typedAddress, {}]);

  expect(await template.pins()).toMatchObject([
    { lat: 0, lng: 0, count: 1, submission_id: template.receipts[0].id },
  ]);
});

test("the dates apply to pins", async () => {
  const template = await placed([at(45, 9)]);

  expect(await template.pins("to=2020-01-01")).toEqual([]);
});

test.each([
  ["0,-30,170,0", [9, 168]],
  ["0,0,170,30", []],
  ["160,-30,-170,0", [-172, 168]],
  ["160,-30,190,0", [-172, 168]],
  ["-200,-90,200,90", [-172, 9, 168]],
])("the box %s holds the longitudes %j", async (bbox, longitudes) => {
  const template = await placed([at(-20, 168), at(-20, -172), at(-20, 9)]);

  const pins = await template.pins(`bbox=${bbox}`);

  expect(sorted(pins.map(({ lng }) => lng))).toEqual(longitudes);
});

test.each([
  "bbox=1,2,3",
  "bbox=a,b,c,d",
  "bbox=,,,",
  "bbox=0,9,1,8",
  "zoom=-1",
])("%s is malformed", async (query) => {
  const { fran, path } = await placed([]);

  expect(refusalOf(await fran.get(`${path}/pins?${query}`))).toBe(
    "400 malformed_request",
  );
});

describe("with 199 submissions at one spot, one near it and one far away", () => {
  let template;
  beforeAll(async () => {
    template = await placed([
      at(10, 100),
      at(46.5, 9.5),
      ...Array(199).fill(at(46.1, 9.1)),
    ]);
  });

  const countsAt = async (query) =>
    sorted((await template.pins(query)).map(({ count }) => count));

  test("200 in view come one by one", async () => {
    expect(await template.pins("bbox=9,46,10,47&zoom=0")).toHaveLength(200);
  });

  test("more are clustered, and a cluster has the box around it", async () => {
    expect(await template.pins()).toContainEqual(
      expect.objectContaining({ count: 200, bbox: [9.1, 46.1, 9.5, 46.5] }),
    );
  });

  test("a pin that stands alone among clusters names its submission", async () => {
    expect(await template.pins()).toContainEqual({
      lat: 10,
      lng: 100,
      count: 1,
      submission_id: template.receipts[0].id,
    });
  });

  test("no zoom makes the grid finer than a screen can show", async () => {
    expect(await countsAt("zoom=30")).toEqual([1, 200]);
  });

  test("the submissions at one spot can be listed", async () => {
    const { items } = await ok(
      template.fran.get("/submissions?bbox=9.1,46.1,9.1,46.1&limit=200"),
    );

    expect(items).toHaveLength(199);
  });
});

test("a deeper zoom parts clusters", async () => {
  const template = await placed([
    at(46.5, 9.5),
    ...Array(200).fill(at(46.1, 9.1)),
  ]);

  expect(await template.pins("bbox=9,46,10,47&zoom=3")).toHaveLength(1);
  expect(await template.pins("bbox=9,46,10,47&zoom=9")).toHaveLength(2);
});

test("over 200 submissions at the very same spot are one cluster", async () => {
  const template = await placed(Array(201).fill(at(45, 9)));

  expect(await template.pins()).toEqual([
    { lat: 45, lng: 9, count: 201, bbox: [9, 45, 9, 45] },
  ]);
});

test("a position that is all but zero is clustered like any other", async () => {
  const template = await placed([
    at(5e-324, 5e-324),
    ...Array(200).fill(at(45, 90)),
  ]);

  const pins = await template.pins();

  expect(sorted(pins.map(({ count }) => count))).toEqual([1, 200]);
});

test("pins that spread far beyond the first 200 are all counted, in few clusters", async () => {
  const template = await placed(Array(200).fill(at(45, 9)));
  await template.sendAll(
    Array.from({ length: 210 }, (_, n) => at(45, 10 + n / 10)),
  );

  const pins = await template.pins();

  expect(pins.reduce((sum, { count }) => sum + count, 0)).toBe(410);
  expect(pins.length).toBeLessThan(10);
});
