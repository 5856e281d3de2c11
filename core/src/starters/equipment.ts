import {
  anyFails,
  ask,
  check,
  OPTIONAL,
  section,
  warning,
  WITH_PHOTO,
  type Starter,
} from "./starter";

export const PUMP_SERVICE: Starter = {
  name: "Pump service",
  kind: "maintenance",
  summary: "Isolation, the work, parts used and readings on restart.",
  fields: [
    section("isolation", "Isolation"),
    ask("text", "asset", "Asset number"),
    check("locked", "Supply is locked off with your own lock"),
    check("drained", "Valves are locked shut and pressure is released"),
    check("tried", "A start was tried, and nothing moved"),
    warning(
      "stop",
      "Stop. Remove no guard until the isolation is proved.",
      anyFails("locked", "drained", "tried"),
    ),

    section("service", "Service"),
    check("seals", "Seals and gaskets are dry", WITH_PHOTO),
    check("coupling", "Coupling is aligned and unworn"),
    check("lubricant", "Lubricant is clean and at its level"),
    check("bolts", "Holding-down bolts are tight"),
    ask("yesno", "parts_used", "Were any parts replaced?"),

    section("parts", "Part replaced", {
      repeat: { min: 1 },
      show_if: { key: "parts_used", equals: true },
    }),
    ask("text", "part", "Part name or number"),
    ask("number", "quantity", "Quantity", { min: 1, integer: true }),

    section("restart", "Return to service"),
    check("guards", "Guards are back on and all locks are off"),
    ask("number", "bearing", "Bearing temperature (°C)", {
      hint: "Read it once it has settled.",
      min: -50,
      max: 300,
      acceptable: { max: 80 },
      on_finding: { note: true },
    }),
    ask("number", "vibration", "Vibration (mm/s RMS)", {
      min: 0,
      acceptable: { max: 4.5 },
      on_finding: { note: true },
    }),
    ask("audio", "sound", "Record how it sounds", {
      ...OPTIONAL,
      show_if: { formula: "${vibration} > 4.5" },
    }),
    ask("date", "next_service", "Next service due", {
      default: { formula: "date(today() + 90)" },
      constraint: {
        formula: ". > today()",
        message: "Choose a day after today.",
      },
    }),
    ask("signature", "signature", "Technician's signature"),
  ],
};

export const EYEWASH_INSTALLATION: Starter = {
  name: "Eyewash station installation",
  kind: "installation",
  summary: "Siting, a flow test and the handover of a plumbed unit.",
  fields: [
    section("siting", "Siting"),
    ask("text", "serial", "Model and serial number"),
    ask("gps", "position", "Position", OPTIONAL),
    ask("number", "walk_seconds", "Walk from the hazard (seconds)", {
      min: 0,
      acceptable: { max: 10 },
    }),
    check("path", "The way there has no door, step or obstacle", {
      hint: "Whoever needs it will not be able to see.",
      ...WITH_PHOTO,
    }),
    check("sign", "It is signed and well lit"),

    section("commissioning", "Commissioning"),
    check("flushed", "Pipework is flushed and does not leak"),
    check("supply", "The supply valve is secured open"),
    check("hands_free", "It starts in one movement and stays on, hands free"),
    ask("number", "flow", "Flow (litres a minute)", {
      min: 0,
      acceptable: { min: 1.5 },
      on_finding: { note: true },
    }),
    ask("number", "temperature", "Water temperature (°C)", {
      hint: "Read it after 15 minutes of running.",
      min: 0,
      max: 100,
      acceptable: { min: 16, max: 38 },
      on_finding: { note: true },
    }),

    section("handover", "Handover"),
    ask("photo", "photos", "The finished installation"),
    ask("video", "running", "The unit running", OPTIONAL),
    check("shown", "Users were shown how to use it and flush it weekly"),
    ask("text", "accepted_by", "Accepted by"),
    ask("signature", "signature", "Their signature"),
  ],
};
