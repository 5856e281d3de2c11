import { randomUUID } from "node:crypto";
import { checkSubmission } from "../src/form/check-submission";
import { compileForm } from "../src/form/compile";
import { openFillSession } from "../src/form/fill/session";

export const context = {
  today: "2027-03-01",
  now: "2027-03-01T18:00:00+13:00",
  durationSeconds: 120,
  random: Math.random,
  uuid: randomUUID,
};

export const PHOTO = "00000000-0000-4000-8000-000000000001";

export function field(type, key, rules = {}) {
  return { key, label: key, type, ...rules };
}

export function options(...values) {
  return values.map((value) => ({ value, label: value.toUpperCase() }));
}

/** A Pass / Fail / N/A question. */
export function check(key, rules = {}) {
  return field("choice", key, {
    options: [
      { value: "pass", label: "Pass", score: 1 },
      { value: "fail", label: "Fail", score: 0, finding: true },
      { value: "na", label: "N/A" },
    ],
    ...rules,
  });
}

/** The server's verdict on some answers. */
export function submit(fields, values, remarks?) {
  return checkSubmission(compileForm(fields), { values, remarks }, context);
}

export function errorsOf(fields, values, remarks?) {
  return submit(fields, values, remarks).errors ?? {};
}

/** A new form on the phone or, given values, a draft of it. */
export function open(fields, values?) {
  return openFillSession(compileForm(fields), context, values && { values });
}

export function throughJson(value) {
  return JSON.parse(JSON.stringify(value));
}

/** The session that comes back after the app was closed. */
export function reopen(fields, session) {
  return openFillSession(
    compileForm(fields),
    context,
    throughJson(session.draft()),
  );
}
