import { report } from "@fieldwork/core/api/reports";
import type { Parts } from "@fieldwork/server/parts";
import { jobFor } from "@fieldwork/server/reports/make-job";
import sharp from "sharp";
import type { DemoForm } from "./forms";
import { dateOfDay } from "./moments";
import type { Demo } from "./work";

/** An N between two gateposts. */
const LOGO = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="600" viewBox="0 0 60 60">
  <rect width="60" height="60" rx="6" fill="#16324F"/>
  <path d="M15 49V21h7l16 17V21h7v28h-7L22 32v17z" fill="#FFFFFF"/>
  <path d="M10 11h40v6H10z" fill="#F28C28"/>
</svg>`;

/** A logo, two layouts and three reports, which the server makes in the background. */
export async function seedReports(
  parts: Parts,
  { forms, sites, team }: Demo,
): Promise<void> {
  async function saveLayout(
    { version }: DemoForm,
    title: string,
    leftOut: string[],
  ): Promise<object> {
    const fields = version.fields
      .filter(({ type }) => !["section", "note", ...leftOut].includes(type))
      .map(({ key }) => key);
    const layout = { template_id: version.template_id, title, fields };
    await team.admin.post("/report-layouts", layout);
    return layout;
  }

  async function askFor(request: object): Promise<void> {
    const asked = report.parse(await team.supervisor.post("/reports", request));
    // The API that seeds the demo queues no jobs.
    await parts.jobs.enqueue(parts.db, jobFor(asked), {
      orgId: asked.org_id,
      reportId: asked.id,
    });
  }

  const logo = await sharp(Buffer.from(LOGO)).png().toBuffer();
  await team.admin.put(
    "/organization/logo",
    new Blob([new Uint8Array(logo)], { type: "image/png" }),
  );

  const forTheClient = await saveLayout(forms.scaffold, "Scaffold register", [
    "gps",
    "audio",
    "video",
  ]);
  const answersOnly = await saveLayout(
    forms.extinguishers,
    "Extinguisher log",
    ["gps", "photo", "signature"],
  );

  await askFor({
    template_id: forms.forklift.version.template_id,
    filter: { from: dateOfDay(-6), to: dateOfDay(0) },
    format: "csv",
  });
  await askFor({ ...answersOnly, format: "xlsx" });
  await askFor({
    ...forTheClient,
    filter: { site_id: sites.quays.id },
    format: "pdf",
  });
}
