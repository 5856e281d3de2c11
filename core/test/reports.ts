// Steps that ask for reports over HTTP.
import { ok } from "./people";

const POLL_MS = 25;

/** Asks for a report of a version's template. Answers with the reply. */
export function askForReport(supervisor, version, format, details = {}) {
  return supervisor.post("/reports", {
    template_id: version.template_id,
    format,
    ...details,
  });
}

/** Answers with the report once it is ready or has failed. */
export async function finished(supervisor, { id }) {
  for (;;) {
    const report = await ok(supervisor.get(`/reports/${id}`));
    if (report.state !== "pending") return report;
    await new Promise((resolve) => setTimeout(resolve, POLL_MS));
  }
}

export async function makeReport(supervisor, version, format, details = {}) {
  return finished(
    supervisor,
    await ok(askForReport(supervisor, version, format, details)),
  );
}
