import {
  anyFails,
  ask,
  check,
  COUNT,
  OPTIONAL,
  options,
  section,
  warning,
  WITH_PHOTO,
  type Starter,
} from "./starter";

export const SCAFFOLD_INSPECTION: Starter = {
  name: "Scaffold inspection",
  kind: "inspection",
  summary: "From the footings up, ending in a decision on the tag.",
  fields: [
    section("scaffold", "Scaffold"),
    ask("text", "scaffold_id", "Scaffold or tag number"),
    ask("choice", "reason", "Reason for inspection", {
      options: options(
        "Before first use",
        "Routine",
        "After alteration",
        "After bad weather or impact",
      ),
    }),
    ask("gps", "position", "Position", OPTIONAL),

    section("structure", "Base and structure"),
    check("footings", "Base plates and sole boards bear on firm ground", {
      hint: "Look for washout, digging nearby and packing with bricks.",
      ...WITH_PHOTO,
    }),
    check("standards", "Standards are plumb and undamaged"),
    check("bracing", "Bracing is complete and couplers are tight"),
    check("ties", "Ties are in place, as designed", {
      hint: "Other trades take ties out. Count them against the design.",
      ...WITH_PHOTO,
    }),

    section("platforms", "Platforms and access"),
    check("boards", "Platforms are fully boarded and secured"),
    check(
      "guard_rails",
      "Guard rails and toe boards on every open edge",
      WITH_PHOTO,
    ),
    ask("number", "rail_height", "Lowest top rail height (mm)", {
      hint: "Measure from the platform. Under 950 is a finding.",
      ...COUNT,
      ...OPTIONAL,
      max: 3000,
      acceptable: { min: 950 },
    }),
    check("access", "Ladders or stairs are secured, and gates close"),
    check("loading", "Platforms are clear and within their load class"),

    section("decision", "Decision"),
    warning(
      "keep_off",
      "A critical check failed. Close off access and pull the tag before you leave.",
      anyFails("footings", "ties", "guard_rails"),
    ),
    ask("choice", "tag", "Tag left on the scaffold", {
      options: [
        { value: "safe", label: "Safe to use" },
        { value: "restricted", label: "Restricted use", finding: true },
        { value: "closed", label: "Do not use", finding: true },
      ],
    }),
    ask("photo", "photos", "Photos of the scaffold and its tag", OPTIONAL),
    ask("signature", "signature", "Inspector's signature"),
  ],
};

export const FIRE_EXTINGUISHER_ROUND: Starter = {
  name: "Fire extinguisher round",
  kind: "inspection",
  summary: "A visual check, with one entry for each extinguisher.",
  fields: [
    section("round", "Round"),
    ask("text", "building", "Building or floor"),
    ask("gps", "position", "Position", OPTIONAL),

    section("extinguishers", "Extinguisher", { repeat: { min: 1 } }),
    ask("text", "asset", "Asset number or place"),
    ask("choice", "agent", "Type", {
      options: options("Water", "Foam", "Dry powder", "CO2", "Wet chemical"),
    }),
    check("reach", "In its place, signed and easy to reach", WITH_PHOTO),
    check("seal", "Pin and tamper seal are intact"),
    check("gauge", "Gauge needle is in the green", {
      show_if: { formula: "${agent} != 'co2'" },
    }),
    check("weight", "Weight matches the stamp on the cylinder", {
      hint: "CO2 has no gauge, so only its weight shows a leak.",
      show_if: { key: "agent", equals: "co2" },
    }),
    check("body", "No dents, rust, or cracked or blocked hose", WITH_PHOTO),
    check("service", "Service label is in date"),

    section("close", "Close the round"),
    {
      key: "checked",
      label: "Extinguishers checked",
      type: "calculated",
      formula: "count(${extinguishers})",
    },
    ask("signature", "signature", "Inspector's signature"),
  ],
};

export const EXCAVATION_INSPECTION: Starter = {
  name: "Excavation inspection",
  kind: "inspection",
  summary: "Before each shift: ground, services, access and gas readings.",
  fields: [
    section("excavation", "Excavation"),
    ask("text", "permit", "Permit to dig number"),
    ask("number", "depth", "Greatest depth (m)", { min: 0, max: 50 }),
    ask("gps", "position", "Position", OPTIONAL),

    section("ground", "Ground and access"),
    check("services", "Buried services are located, marked and supported"),
    check(
      "support",
      "Sides are shored, benched or battered as designed",
      WITH_PHOTO,
    ),
    check("movement", "No cracks, bulging, seepage or standing water", {
      hint: "Look again after rain, frost or heavy traffic.",
      ...WITH_PHOTO,
    }),
    check("spoil", "Spoil and plant are kept back from the edge"),
    check("barriers", "Barriers and stop blocks are in place"),
    check("way_out", "A secured ladder or ramp is close to the work"),

    section("air", "Air", { show_if: { formula: "${depth} > 1.2" } }),
    ask("number", "oxygen", "Oxygen (%)", {
      hint: "Lower the detector from outside. Never climb in to test.",
      min: 0,
      max: 100,
      acceptable: { min: 19.5, max: 23.5 },
    }),
    ask("number", "flammable", "Flammable gas (% of LEL)", {
      min: 0,
      max: 100,
      acceptable: { max: 5 },
    }),
    ask("number", "h2s", "Hydrogen sulphide (ppm)", {
      min: 0,
      acceptable: { max: 1 },
    }),
    ask("number", "co", "Carbon monoxide (ppm)", {
      min: 0,
      acceptable: { max: 20 },
    }),
    warning(
      "stay_out",
      "Keep everyone out. Ventilate, find the source and test again.",
      "${oxygen} < 19.5 or ${oxygen} > 23.5 or ${flammable} > 5 or ${h2s} > 1 or ${co} > 20",
    ),

    section("decision", "Decision"),
    ask("yesno", "safe", "Is it safe to enter?"),
    ask("text", "told", "Who was told, and how is entry prevented?", {
      show_if: { key: "safe", equals: false },
    }),
    ask("signature", "signature", "Inspector's signature"),
  ],
};
