// Makes the bundled gazetteer from one of GeoNames' "cities" files.
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

const MIN_PEOPLE = 5_000;
/** GeoNames' codes for districts, and for historical, abandoned and destroyed places. */
const LEFT_OUT = ["PPLX", "PPLH", "PPLQ", "PPLW"];
const COLUMN = { name: 1, lat: 4, lng: 5, code: 7, country: 8, people: 14 };
const TARGET = path.join(
  __dirname,
  "../src/device/gazetteer/places.generated.json",
);

const [source] = process.argv.slice(2);
if (!source) throw new Error("Give the path of GeoNames' cities500.txt.");

const countryNames = new Intl.DisplayNames("en", { type: "region" });
const countries: Record<string, string | undefined> = {};
const byLatitude: Record<string, string[]> = {};

for (const line of readFileSync(source, "utf8").trim().split("\n")) {
  const cells = line.split("\t");
  const cell = (column: keyof typeof COLUMN): string =>
    cells[COLUMN[column]] ?? "";
  const people = Number(cell("people"));
  if (people < MIN_PEOPLE || LEFT_OUT.includes(cell("code"))) continue;

  const country = cell("country");
  // Three decimals are good to about 100 m.
  const lat = Number(cell("lat")).toFixed(3);
  const lng = Number(cell("lng")).toFixed(3);
  const row = [cell("name"), country, lat, lng, Math.round(people / 1000)];

  countries[country] ??= countryNames.of(country);
  (byLatitude[Math.floor(Number(lat))] ??= []).push(row.join("|"));
}

const credit =
  "An extract of GeoNames (https://www.geonames.org), under CC BY 4.0 (https://creativecommons.org/licenses/by/4.0/).";
writeFileSync(TARGET, JSON.stringify({ credit, countries, byLatitude }));
