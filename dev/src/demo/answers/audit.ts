import { drawSignature } from "../../pictures/signature";
import {
  findsFault,
  positionOf,
  runChecks,
  type Answers,
  type Fault,
  type Visit,
} from "./visit";

const FAULTS: Record<string, Fault> = {
  edges: {
    rate: 0.08,
    photo: "excavation",
    note: "The drainage trench is open on one side.",
  },
  traffic: {
    rate: 0.1,
    photo: "forklift",
    note: "Deliveries are unloaded across the walkway.",
  },
  isolation: {
    rate: 0.02,
    photo: "forklift",
    note: "A truck was under repair with its key in.",
  },
  electrics: {
    rate: 0.06,
    photo: "spill",
    note: "An extension lead runs through standing liquid.",
  },
  dust: { rate: 0.08, photo: "excavation", note: "Kerbs were being cut dry." },
};

const SHORTFALLS: Record<string, Fault> = {
  assessments: {
    rate: 0.1,
    note: "Not reviewed since the work sequence changed.",
  },
  competence: {
    rate: 0.06,
    note: "Two agency workers have no induction record.",
  },
  permits: {
    rate: 0.08,
    note: "Yesterday's hot work permit was never closed.",
  },
  earlier_actions: {
    rate: 0.12,
    note: "Two actions from the last audit are still open.",
  },
  housekeeping: { rate: 0.22, note: "Packaging and offcuts on the stairs." },
  ppe: { rate: 0.12, note: "Eye protection is not worn at the saw bench." },
  emergency: {
    rate: 0.05,
    note: "The assembly point has moved, but its sign has not.",
  },
  welfare: { rate: 0.05, note: "No hot water in the washroom." },
};

const GOOD_PRACTICE = [
  "The morning briefing is held at the work face, with the drawings.",
  "Every tool used at height is tethered.",
  "Near misses are on the canteen board, with what was done about each.",
];

export function auditSite(visit: Visit): Answers {
  const { dice } = visit;
  const { values, remarks } = runChecks(visit, FAULTS);
  for (const [key, shortfall] of Object.entries(SHORTFALLS)) {
    const fallsShort = findsFault(visit, key, shortfall);
    values[key] = fallsShort
      ? dice.pick(["partly", "partly", "not_met"])
      : "met";
    if (fallsShort) remarks[key] = { note: shortfall.note };
  }

  return {
    remarks,
    values: {
      ...values,
      manager: visit.site.manager,
      headcount: dice.whole(8, 64),
      position: positionOf(visit),
      good_practice: dice.pick(GOOD_PRACTICE),
      signature: drawSignature(visit.authorName, dice),
    },
  };
}
