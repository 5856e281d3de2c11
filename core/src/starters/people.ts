import {
  ask,
  OPTIONAL,
  options,
  section,
  TODAY,
  warning,
  type Starter,
} from "./starter";

export const INCIDENT_REPORT: Starter = {
  name: "Incident report",
  kind: "other",
  summary: "The first facts of an injury, near miss, damage or spill.",
  fields: [
    section("event", "What happened"),
    {
      key: "help_first",
      type: "note",
      label:
        "Get help for anyone hurt and make the area safe before you fill this in.",
    },
    ask("multichoice", "outcome", "Kind of incident", {
      options: options("Injury", "Near miss", "Damage", "Spill or release"),
    }),
    ask("date", "date", "Date", {
      ...TODAY,
      constraint: {
        formula: ". <= today()",
        message: "Choose today or an earlier day.",
      },
    }),
    ask("time", "time", "Time"),
    ask("gps", "position", "Where it happened"),
    ask("text", "account", "Describe what happened", {
      hint: "What was seen and heard, in order. Leave out blame.",
    }),
    ask("photo", "photos", "The scene, before anything is moved", OPTIONAL),

    section("injured", "Injured person", {
      repeat: { min: 1 },
      show_if: { key: "outcome", equals: "injury" },
    }),
    ask("text", "injured_name", "Name and employer"),
    ask("text", "injury", "Injury and part of the body"),
    ask("choice", "treatment", "Treatment", {
      options: options("None", "First aid", "Doctor or clinic", "Hospital"),
    }),

    section("response", "Response"),
    ask(
      "choice",
      "potential",
      "What is the worst that could realistically have happened?",
      {
        options: [
          { value: "minor", label: "Minor harm" },
          { value: "serious", label: "Time off work", finding: true },
          { value: "fatal", label: "Death or lasting injury", finding: true },
        ],
      },
    ),
    warning(
      "phone_now",
      "Phone your safety lead now, and leave the scene as it is. The authorities may have to be told.",
      "${potential} = 'fatal' or ${treatment} = 'hospital'",
    ),
    ask("text", "done_so_far", "What has been done so far?"),
    ask("text", "witnesses", "Witnesses", OPTIONAL),
    ask("audio", "statement", "A witness's own words", {
      hint: "Ask before you record.",
      ...OPTIONAL,
    }),
    ask("signature", "signature", "Your signature"),
  ],
};

export const TOOLBOX_TALK: Starter = {
  name: "Toolbox talk",
  kind: "other",
  summary: "The topic, what the crew raised, and who was there.",
  fields: [
    section("talk", "Talk"),
    ask("text", "topic", "Topic"),
    ask("date", "date", "Date", TODAY),
    ask("multichoice", "hazards", "Today's main hazards", {
      options: options(
        "Work at height",
        "Moving vehicles",
        "Lifting",
        "Stored energy",
        "Dust or chemicals",
        "Heat or cold",
      ),
      ...OPTIONAL,
    }),
    ask("text", "points", "Points covered"),
    ask("yesno", "concerns", "Did the crew raise anything?", {
      hint: "Ask what is different about today.",
    }),
    ask("text", "raised", "What was raised, and who will answer it?", {
      show_if: { key: "concerns", equals: true },
    }),

    section("attendees", "Attendee", { repeat: { min: 1 } }),
    ask("text", "attendee", "Name"),
    ask("signature", "attendee_signature", "Signature"),

    section("close", "Close"),
    {
      key: "attendance",
      label: "People who attended",
      type: "calculated",
      formula: "count(${attendees})",
    },
    ask("signature", "signature", "Presenter's signature"),
  ],
};

const HOW_OFTEN = {
  ...OPTIONAL,
  options: [
    { value: "always", label: "Always", score: 3 },
    { value: "mostly", label: "Mostly", score: 2 },
    { value: "sometimes", label: "Sometimes", score: 1 },
    { value: "never", label: "Never", score: 0 },
    { value: "unsure", label: "Cannot say" },
  ],
};

export const SAFETY_CLIMATE_SURVEY: Starter = {
  name: "Safety climate survey",
  kind: "survey",
  summary: "Three minutes on how safe the work really feels.",
  fields: [
    section("experience", "In the last month"),
    {
      key: "not_anonymous",
      type: "note",
      label: "Supervisors see who sent this form. Skip any question you like.",
    },
    ask(
      "choice",
      "time_enough",
      "I had the time to do the job safely",
      HOW_OFTEN,
    ),
    ask("choice", "equipment", "I had the right equipment", HOW_OFTEN),
    ask("choice", "procedures", "Procedures matched the real job", HOW_OFTEN),
    ask("choice", "could_stop", "I felt free to stop unsafe work", HOW_OFTEN),
    ask(
      "choice",
      "heard_back",
      "I heard back about what I reported",
      HOW_OFTEN,
    ),
    ask("choice", "example", "Managers kept the rules themselves", HOW_OFTEN),

    section("own_words", "In your own words"),
    ask(
      "text",
      "next_accident",
      "Where is the next accident most likely?",
      OPTIONAL,
    ),
    ask("text", "one_change", "What one change would help most?", OPTIONAL),
  ],
};
