import { wallClockIn } from "@fieldwork/core/calendar";
import type { Values } from "@fieldwork/core/form/answer";
import type { Subject } from "../../pictures/scenes";
import { drawSignature } from "../../pictures/signature";
import { minutesAfter } from "../moments";
import { ORGANIZATION } from "../people";
import { positionOf, type Answers, type Visit } from "./visit";

const INCIDENTS: { photo: Subject; values: Values }[] = [
  {
    photo: "spill",
    values: {
      outcome: ["damage", "spill_or_release"],
      account:
        "A fork pierced a drum of hydraulic oil. About 20 litres ran across the aisle.",
      potential: "minor",
      done_so_far:
        "Coned off the aisle, covered the drain and used the spill kit.",
    },
  },
  {
    photo: "scaffold",
    values: {
      outcome: ["near_miss"],
      account:
        "A coupler fell from the third lift and landed two metres from a bricklayer.",
      potential: "fatal",
      done_so_far: "Stopped the work above and widened the exclusion zone.",
    },
  },
  {
    photo: "excavation",
    values: {
      outcome: ["injury"],
      account:
        "A groundworker slipped on wet clay while climbing out of the trench.",
      injured: [
        {
          injured_name: "Lee Barlow",
          injury: "Sprained left ankle",
          treatment: "first_aid",
        },
      ],
      potential: "serious",
      done_so_far:
        "Gave first aid, and tied a ladder in at each end of the trench.",
    },
  },
  {
    photo: "forklift",
    values: {
      outcome: ["near_miss"],
      account:
        "A delivery driver walked behind a reversing forklift, which stopped in time.",
      potential: "serious",
      done_so_far: "Drivers now wait in the marked bay during unloading.",
    },
  },
];

export function reportIncident(visit: Visit): Answers {
  const { dice } = visit;
  const { photo, values } = dice.pick(INCIDENTS);
  const happenedAt = minutesAfter(visit.at, -dice.whole(25, 70));
  return {
    remarks: {},
    values: {
      ...values,
      ...wallClockIn(happenedAt, ORGANIZATION.time_zone),
      position: positionOf(visit),
      photos: [visit.takePhoto("photos", photo)],
      witnesses: visit.site.manager,
      signature: drawSignature(visit.authorName, dice),
    },
  };
}
