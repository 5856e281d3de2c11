import { drawSignature } from "../../pictures/signature";
import {
  positionOf,
  runChecks,
  type Answers,
  type Fault,
  type Visit,
} from "./visit";

const FAULTS: Record<string, Fault> = {
  footings: {
    rate: 0.02,
    photo: "scaffold",
    note: "Rain has washed the ground out from under two sole boards.",
  },
  standards: {
    rate: 0.02,
    photo: "scaffold",
    note: "The corner standard is bent at bumper height.",
  },
  bracing: {
    rate: 0.04,
    photo: "scaffold",
    note: "A brace on the second lift was taken out to land materials.",
  },
  ties: {
    rate: 0.02,
    photo: "scaffold",
    note: "The window fitters have removed a tie at the third lift.",
  },
  boards: {
    rate: 0.07,
    photo: "scaffold",
    note: "Split board beside the loading bay, with a 60 mm gap.",
  },
  guard_rails: {
    rate: 0.1,
    photo: "scaffold",
    note: "No toe board on the top lift, above the site entrance.",
  },
  access: {
    rate: 0.06,
    photo: "scaffold",
    note: "The ladder gate does not close by itself.",
  },
  loading: {
    rate: 0.13,
    photo: "scaffold",
    note: "Blocks and offcuts leave no clear way along the platform.",
  },
};

export function inspectScaffold(visit: Visit): Answers {
  const { dice } = visit;
  const checks = runChecks(visit, FAULTS);
  return {
    remarks: checks.remarks,
    values: {
      ...checks.values,
      scaffold_id: dice.pick([
        "SC-01 north face",
        "SC-02 east face",
        "SC-03 stair tower",
        "SC-04 loading bay",
      ]),
      reason: dice.chance(0.65)
        ? "routine"
        : dice.pick([
            "before_first_use",
            "after_alteration",
            "after_bad_weather_or_impact",
          ]),
      position: positionOf(visit),
      rail_height: 935 + 5 * (dice.whole(0, 20) + dice.whole(0, 20)),
      tag: tagAfter(checks),
      photos: [visit.takePhoto("photos", "scaffold")],
      signature: drawSignature(visit.authorName, dice),
    },
  };
}

function tagAfter({ values }: Answers): string {
  if ([values.footings, values.ties, values.guard_rails].includes("fail"))
    return "closed";
  return Object.values(values).includes("fail") ? "restricted" : "safe";
}
