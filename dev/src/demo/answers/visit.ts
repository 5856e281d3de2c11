import type { GpsAnswer, Values } from "@fieldwork/core/form/answer";
import type { Remarks } from "@fieldwork/core/form/remarks";
import type { Dice } from "../../dice";
import type { Subject } from "../../pictures/scenes";
import { placeNear } from "../../stand-ins/geocoder";
import { daysSince } from "../moments";
import type { DemoSite } from "../sites";

/** About 100 metres. */
const SITE_RADIUS_DEGREES = 0.001;
const DAYS_SINCE_TWICE_AS_BAD = 60;

/** One person at one site, with a form to fill in. */
export type Visit = {
  authorName: string;
  site: DemoSite;
  at: Date;
  dice: Dice;
  /** Checks that fail whatever the dice say. */
  failing: string[];
  /** Gives the new photo's media id. */
  takePhoto: (fieldKey: string, subject: Subject) => string;
};

export type Answers = { values: Values; remarks: Remarks };
export type FillIn = (visit: Visit) => Answers;

/** How often a check fails, and what is then noted and photographed. */
export type Fault = { rate: number; note: string; photo?: Subject };

/** Faults were more common in the past, so that the charts show a trend. */
export function findsFault(
  visit: Visit,
  key: string,
  { rate }: Fault,
): boolean {
  const age = 1 + daysSince(visit.at) / DAYS_SINCE_TWICE_AS_BAD;
  return (
    visit.dice.chance(rate * visit.site.trouble * age) ||
    visit.failing.includes(key)
  );
}

export function runChecks(
  visit: Visit,
  faults: Record<string, Fault>,
): Answers {
  const answers: Answers = { values: {}, remarks: {} };
  for (const [key, fault] of Object.entries(faults)) {
    const fails = findsFault(visit, key, fault);
    answers.values[key] = fails ? "fail" : "pass";
    if (fails)
      answers.remarks[key] = {
        note: fault.note,
        photos: fault.photo && [visit.takePhoto(key, fault.photo)],
      };
  }
  return answers;
}

export function positionOf({ site, dice }: Visit): GpsAnswer {
  return {
    source: "device",
    lat: site.lat + dice.between(-1, 1) * SITE_RADIUS_DEGREES,
    lng: site.lng + dice.between(-1, 1) * SITE_RADIUS_DEGREES,
    accuracy_m: dice.chance(0.04) ? dice.whole(110, 240) : dice.whole(4, 14),
    address: placeNear(site) ?? undefined,
  };
}
