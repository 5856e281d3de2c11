import fc from "fast-check";

const NIL_ID = "00000000-0000-0000-0000-000000000000";

const TEXTS = [
  "",
  " ",
  "\0",
  "a\0b",
  "\ud83d",
  "🙂",
  "%",
  "%zz",
  "\\",
  "'",
  '"',
  "{}",
  "a\r\nb",
  "null",
  "__proto__",
  "constructor",
  "toString",
  "${depth}",
  "${twice} + 1",
  "1 div 0",
  "(",
  "[",
  "units[0].tag",
  "İ".repeat(200),
  "x".repeat(10_001),
];

const NUMBERS = [
  0,
  -1,
  0.5,
  2,
  31,
  90,
  -180,
  500,
  2 ** 31 - 1,
  2 ** 31,
  2 ** 53 - 1,
  1e21,
  1e308,
  -1e308,
  5e-324,
];

const DATES = [
  "0000-01-01",
  "0001-01-01",
  "1900-01-01",
  "2027-02-30",
  "2028-02-29",
  "2999-12-31",
  "9999-12-31",
];

const TIMES = [
  "00:00:00+15:59",
  "23:59:59.9999999-15:59",
  "23:59:60Z",
  "12:00:00+23:59",
  "12:00Z",
  `12:00:00.${"1".repeat(200)}Z`,
];

const INSTANTS = DATES.flatMap((date) =>
  TIMES.map((time) => `${date}T${time}`),
);

const BOXES = [
  "-180,-90,180,90",
  "170,0,-170,1",
  "0,0,0,0",
  "1,2,3",
  "0,0,1e-320,1e-320",
];

const text = fc.oneof(fc.constantFrom(...TEXTS), fc.string({ unit: "binary" }));
const number = fc.constantFrom(...NUMBERS);
const date = fc.constantFrom(...DATES);
const instant = fc.constantFrom(...INSTANTS);
const id = fc.oneof(fc.constant(NIL_ID), fc.uuid());

const anything = fc.oneof(
  text,
  number,
  fc.constantFrom(undefined, null, true, [], {}, [null], [[]]),
  fc.dictionary(text, fc.oneof(text, number, fc.constant({})), { maxKeys: 2 }),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Odd values of the same shape as `valid`, which get past a check of the type. */
function lookalikesOf(valid) {
  if (typeof valid === "number") return number;
  if (Buffer.isBuffer(valid))
    return fc.nat(valid.length).map((end) => valid.subarray(0, end));
  if (Array.isArray(valid))
    return fc.constantFrom([], [...valid, ...valid], valid.toReversed());
  if (typeof valid === "object")
    return fc
      .tuple(text, anything)
      .map(([key, value]) => ({ ...valid, [key]: value }));
  if (/^\d{4}-\d\d-\d\dT/.test(valid)) return instant;
  if (/^\d{4}-\d\d-\d\d$/.test(valid)) return date;
  if (/^[\da-f-]{36}$/.test(valid))
    return fc.oneof(id, fc.constant(valid.toUpperCase()));
  return text;
}

export function oddValueFor(valid) {
  return fc.oneof({ weight: 3, arbitrary: lookalikesOf(valid) }, anything);
}

/** What can stand in an address where an id belongs. */
export const oddId = fc.oneof(
  id,
  text.map((odd) => odd.toWellFormed().slice(0, 300)),
);

const cursor = fc
  .oneof(id, number, fc.tuple(fc.oneof(instant, date, number), id), anything)
  .map((position) =>
    Buffer.from(JSON.stringify(position) ?? "").toString("base64url"),
  );

const QUERY_LOOKALIKES = {
  cursor,
  from: date,
  to: date,
  updated_at: instant,
  bbox: fc.constantFrom(...BOXES),
};

export function oddQueryValueFor(name) {
  const lookalike =
    QUERY_LOOKALIKES[name] ?? (name.endsWith("_id") ? id : number);
  return fc.oneof({ weight: 3, arbitrary: lookalike }, text);
}
