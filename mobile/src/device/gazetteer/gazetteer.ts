import { metresBetween } from "@fieldwork/core/distance";
import type { Geocoder, Point } from "../place";

const RANGE_METRES = 25_000;
const METRES_PER_DEGREE_OF_LATITUDE = 111_000;
const PEOPLE_PER_SQUARE_KILOMETRE = 8_000;

type Place = Point & { name: string; countryCode: string; people: number };

/** As scripts/make-gazetteer.ts writes it. */
type Places = {
  countries: Record<string, string>;
  /** By whole degree of latitude, rows of "name|country|lat|lng|thousands of people". */
  byLatitude: Record<string, string[]>;
};

function readRow(row: string): Place {
  const [name = "", countryCode = "", lat, lng, thousands] = row.split("|");
  return {
    name,
    countryCode,
    lat: Number(lat),
    lng: Number(lng),
    people: Number(thousands) * 1000,
  };
}

function placesInRange({ byLatitude }: Places, point: Point): Place[] {
  const reach = RANGE_METRES / METRES_PER_DEGREE_OF_LATITUDE;
  const degrees = new Set(
    [point.lat - reach, point.lat + reach].map(Math.floor),
  );
  return [...degrees]
    .flatMap((degree) => byLatitude[degree] ?? [])
    .map(readRow)
    .filter((place) => metresBetween(point, place) <= RANGE_METRES);
}

/**
 * Takes a place for a disc that holds its people, and is negative inside it.
 * So a city wins over its own districts, but not over the towns around it.
 */
function metresToEdge(point: Point, place: Place): number {
  const squareKilometres = place.people / PEOPLE_PER_SQUARE_KILOMETRE;
  const radiusMetres = Math.sqrt(squareKilometres / Math.PI) * 1000;
  return metresBetween(point, place) - radiusMetres;
}

export const gazetteer: Geocoder = {
  async placeNear(point) {
    const places: Places = (await import("./places.generated.json")).default;
    const [nearest] = placesInRange(places, point).sort(
      (a, b) => metresToEdge(point, a) - metresToEdge(point, b),
    );
    if (!nearest) return null;
    return `near ${nearest.name}, ${places.countries[nearest.countryCode]}`;
  },
};
