import pg from "pg";

const { TIMESTAMPTZ } = pg.types.builtins;
const toDate = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;

const IN_UTC = /^(\d{4}-\d\d-\d\d) (\d\d:\d\d:\d\d)\.?(\d{0,3})\d*\+00$/;

/** Turns PostgreSQL's text for an instant into the API's. */
export function isoInstant(text: string): string {
  const utc = IN_UTC.exec(text);
  if (!utc) return toDate(text).toISOString();
  // A page of a list has hundreds, and going through Date is several times slower.
  const [, date, time, fraction = ""] = utc;
  return `${date}T${time}.${fraction.padEnd(3, "0")}Z`;
}
