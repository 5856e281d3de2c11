import { drawSignature } from "../../pictures/signature";
import { daysSince } from "../moments";
import { runChecks, type Answers, type Fault, type Visit } from "./visit";

const HOURS_RUN_A_DAY = 4.5;

const FAULTS: Record<string, Fault> = {
  tyres: {
    rate: 0.07,
    photo: "forklift",
    note: "A chunk is missing from the front left tyre.",
  },
  forks: {
    rate: 0.02,
    photo: "forklift",
    note: "The right fork's locking pin does not seat.",
  },
  mast: {
    rate: 0.03,
    photo: "spill",
    note: "A hose is weeping at the top pulley.",
  },
  guard: { rate: 0.01, note: "The capacity plate can no longer be read." },
  seat_belt: { rate: 0.05, note: "The belt does not retract." },
  brakes: { rate: 0.02, note: "Creeps on the ramp with the parking brake on." },
  steering: { rate: 0.01, note: "A quarter turn of play in the wheel." },
  hydraulics: { rate: 0.02, note: "The side shift judders to the left." },
  warnings: { rate: 0.09, note: "The reversing alarm is silent." },
};

type Truck = {
  fleetNumber: string;
  power: string;
  hoursToday: number;
  faults: Record<string, Fault>;
};

const FLUIDS = { rate: 0.05, note: "Oil is below the lower mark." };

const TRUCKS: Truck[] = [
  {
    fleetNumber: "FL-07",
    power: "electric",
    hoursToday: 1_840,
    faults: {
      battery: {
        rate: 0.03,
        note: "The insulation is chafed at the connector.",
      },
    },
  },
  {
    fleetNumber: "FL-12",
    power: "lpg",
    hoursToday: 2_610,
    faults: {
      fluids: FLUIDS,
      cylinder: { rate: 0.03, note: "One cylinder strap is broken." },
    },
  },
  {
    fleetNumber: "FL-15",
    power: "diesel",
    hoursToday: 3_120,
    faults: { fluids: FLUIDS },
  },
];

export function checkForklift(visit: Visit): Answers {
  const truck = visit.dice.pick(TRUCKS);
  const { values, remarks } = runChecks(visit, { ...FAULTS, ...truck.faults });
  return {
    remarks,
    values: {
      ...values,
      fleet_number: truck.fleetNumber,
      power: truck.power,
      hours: Math.round(
        truck.hoursToday - daysSince(visit.at) * HOURS_RUN_A_DAY,
      ),
      signature: drawSignature(visit.authorName, visit.dice),
    },
  };
}
