import { pathOf } from "@fieldwork/core/form/path";
import type { Remarks } from "@fieldwork/core/form/remarks";
import type { Values } from "@fieldwork/core/form/answer";
import { drawSignature } from "../../pictures/signature";
import {
  positionOf,
  runChecks,
  type Answers,
  type Fault,
  type Visit,
} from "./visit";

const FAULTS: Record<string, Fault> = {
  reach: {
    rate: 0.06,
    photo: "extinguisher",
    note: "Was hidden behind stacked plasterboard.",
  },
  seal: { rate: 0.03, note: "The tamper seal is broken." },
  body: { rate: 0.02, photo: "extinguisher", note: "Rust around the base." },
  service: { rate: 0.04, note: "The service was due last month." },
};
const GAUGE = { gauge: { rate: 0.03, note: "The needle is in the red." } };
const WEIGHT = {
  weight: { rate: 0.03, note: "400 g under its stamped weight." },
};

const EXTINGUISHERS = [
  { asset: "FE-01, site office", agent: "foam" },
  { asset: "FE-02, switch room", agent: "co2" },
  { asset: "FE-03, fuel store", agent: "dry_powder" },
];

export function checkExtinguishers(visit: Visit): Answers {
  const extinguishers: Values[] = [];
  const remarks: Remarks = {};
  for (const [index, extinguisher] of EXTINGUISHERS.entries()) {
    const checks = runChecks(visit, {
      ...FAULTS,
      ...(extinguisher.agent === "co2" ? WEIGHT : GAUGE),
    });
    extinguishers.push({ ...extinguisher, ...checks.values });
    for (const [key, remark] of Object.entries(checks.remarks))
      remarks[pathOf(key, { section: "extinguishers", index })] = remark;
  }

  return {
    remarks,
    values: {
      building: visit.site.name,
      position: positionOf(visit),
      extinguishers,
      signature: drawSignature(visit.authorName, visit.dice),
    },
  };
}
