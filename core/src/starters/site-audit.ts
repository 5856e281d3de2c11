import {
  ask,
  check,
  COUNT,
  OPTIONAL,
  section,
  WITH_PHOTO,
  type Starter,
} from "./starter";

const RATED = {
  options: [
    { value: "met", label: "Met", score: 2 },
    { value: "partly", label: "Partly met", score: 1, finding: true },
    { value: "not_met", label: "Not met", score: 0, finding: true },
    { value: "na", label: "N/A" },
  ],
};

export const SITE_AUDIT: Starter = {
  name: "Site safety audit",
  kind: "audit",
  summary: "Scores the paperwork against what happens on the ground.",
  fields: [
    section("visit", "Visit"),
    ask("text", "manager", "Person in charge"),
    ask("number", "headcount", "People on site", COUNT),
    ask("gps", "position", "Position", OPTIONAL),

    section("management", "Management"),
    check("assessments", "Risk assessments match the work being done", {
      hint: "Watch one job first, then read its paperwork.",
      ...RATED,
    }),
    check("competence", "People are inducted and trained for their task", {
      hint: "Pick three names yourself, and ask for their records.",
      ...RATED,
    }),
    check("permits", "Permits are issued, followed and closed", RATED),
    check("earlier_actions", "Actions from the last audit are done", RATED),

    section("high_risk", "High-risk work"),
    check("edges", "Edges and openings are protected", WITH_PHOTO),
    check(
      "traffic",
      "People are kept apart from vehicles and lifts",
      WITH_PHOTO,
    ),
    check("isolation", "Energy is locked off before work on equipment"),
    check(
      "electrics",
      "Cables, boards and tools are in good order",
      WITH_PHOTO,
    ),
    check("dust", "Dust, fumes and noise are controlled at the source"),

    section("conditions", "Conditions"),
    check("housekeeping", "Walkways are clear and lit", RATED),
    check("ppe", "Protective equipment suits the task and is worn", RATED),
    check("emergency", "Escape routes, alarms and first aid are ready", RATED),
    check(
      "welfare",
      "Toilets, drinking water and rest areas are usable",
      RATED,
    ),

    section("close", "Closing meeting"),
    ask("text", "good_practice", "What is worth copying elsewhere?", OPTIONAL),
    ask("text", "priorities", "What was agreed to be fixed first?", OPTIONAL),
    ask("signature", "signature", "Auditor's signature"),
  ],
};
