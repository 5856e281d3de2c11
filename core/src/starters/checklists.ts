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

export const FORKLIFT_PRE_USE_CHECK: Starter = {
  name: "Forklift pre-use check",
  kind: "checklist",
  summary: "The driver's walk-round and running checks, each shift.",
  fields: [
    section("truck", "Truck"),
    ask("text", "fleet_number", "Fleet number"),
    ask("choice", "power", "Power", {
      options: options("Electric", "LPG", "Diesel"),
    }),
    ask("number", "hours", "Hour meter", { min: 0 }),

    section("walk_round", "Walk round, key out"),
    check("tyres", "Tyres and wheel nuts"),
    check("forks", "Forks and locking pins", {
      hint: "Cracks start at the heel.",
      ...WITH_PHOTO,
    }),
    check("mast", "Mast, chains and hoses", {
      hint: "Look for leaks. Never feel for one by hand.",
      ...WITH_PHOTO,
    }),
    check("guard", "Overhead guard and capacity plate"),
    check("battery", "Battery is secured, with sound cables", {
      show_if: { key: "power", equals: "electric" },
    }),
    check("cylinder", "Gas cylinder is secured, with no smell or frost", {
      show_if: { key: "power", equals: "lpg" },
    }),
    check("fluids", "Engine oil and coolant levels", {
      show_if: { formula: "${power} = 'lpg' or ${power} = 'diesel'" },
    }),

    section("running", "Running checks"),
    check("seat_belt", "Seat belt and seat switch"),
    check("brakes", "Foot brake and parking brake"),
    check("steering", "Steering"),
    check("hydraulics", "Lift, tilt and side shift, through their full travel"),
    check("warnings", "Horn, lights and reversing alarm"),
    warning(
      "park_it",
      "Do not drive this truck. Take the key, tag it and tell your supervisor.",
      anyFails(
        "tyres",
        "forks",
        "mast",
        "guard",
        "battery",
        "cylinder",
        "seat_belt",
        "brakes",
        "steering",
        "hydraulics",
        "warnings",
      ),
    ),
    ask("signature", "signature", "Driver's signature"),
  ],
};

export const HOT_WORK_CHECKLIST: Starter = {
  name: "Hot work checklist",
  kind: "checklist",
  summary: "Precautions before the first spark, and the fire watch after.",
  fields: [
    section("job", "Job"),
    ask("text", "place", "Where is the work?"),
    ask("multichoice", "work", "Kind of work", {
      options: options("Welding", "Cutting", "Grinding", "Torch or soldering"),
    }),

    section("before", "Before starting"),
    check("no_other_way", "A cold method was considered first"),
    check("combustibles", "Anything that can burn is moved or covered", {
      hint: "Sparks travel over 10 m. Look below and behind walls too.",
      ...WITH_PHOTO,
    }),
    check("openings", "Drains, ducts and gaps are sealed"),
    check("purged", "Pipes and vessels are isolated, emptied and gas tested"),
    check("equipment", "Leads, hoses and flashback arresters are sound"),
    check("extinguishers", "Suitable extinguishers are at hand"),
    ask("yesno", "detectors_off", "Is any fire detection isolated?"),
    ask("text", "watcher", "Who keeps the fire watch?"),
    ask("time", "started", "Work started at"),

    section("after", "Afterwards"),
    ask("time", "ended", "Work ended at"),
    ask("number", "watch_minutes", "Fire watch kept afterwards (minutes)", {
      ...COUNT,
      acceptable: { min: 60 },
      on_finding: { note: true },
    }),
    check("cold", "No heat, smoke or smouldering remains"),
    check("detectors_on", "Fire detection is back in service", {
      show_if: { key: "detectors_off", equals: true },
    }),
    ask("photo", "photos", "The area as it was left", OPTIONAL),
    ask("signature", "signature", "Fire watcher's signature"),
  ],
};
