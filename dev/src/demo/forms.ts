import {
  template,
  templateVersion,
  type TemplateVersion,
} from "@fieldwork/core/api/templates";
import {
  FORKLIFT_PRE_USE_CHECK,
  HOT_WORK_CHECKLIST,
} from "@fieldwork/core/starters/checklists";
import {
  FIRE_EXTINGUISHER_ROUND,
  SCAFFOLD_INSPECTION,
} from "@fieldwork/core/starters/inspections";
import { INCIDENT_REPORT } from "@fieldwork/core/starters/people";
import { SITE_AUDIT } from "@fieldwork/core/starters/site-audit";
import type { Starter } from "@fieldwork/core/starters/starter";
import { auditSite } from "./answers/audit";
import { checkExtinguishers } from "./answers/extinguishers";
import { checkForklift } from "./answers/forklift";
import { reportIncident } from "./answers/incident";
import { inspectScaffold } from "./answers/scaffold";
import type { FillIn } from "./answers/visit";
import type { DemoMember } from "./team";

export type DemoForm = {
  version: TemplateVersion;
  fillIn: FillIn;
  usualMinutes: number;
};
export type Forms = Record<
  "scaffold" | "forklift" | "extinguishers" | "incident" | "audit",
  DemoForm
>;

/** Publishes five forms of the starter library, and leaves a sixth as a draft. */
export async function seedForms(designer: DemoMember): Promise<Forms> {
  async function publish(starter: Starter): Promise<TemplateVersion> {
    const { id } = template.parse(await designer.post("/templates", starter));
    return templateVersion.parse(
      await designer.post(`/templates/${id}/publish`),
    );
  }

  await designer.post("/templates", HOT_WORK_CHECKLIST);
  return {
    scaffold: {
      version: await publish(SCAFFOLD_INSPECTION),
      fillIn: inspectScaffold,
      usualMinutes: 18,
    },
    forklift: {
      version: await publish(FORKLIFT_PRE_USE_CHECK),
      fillIn: checkForklift,
      usualMinutes: 6,
    },
    extinguishers: {
      version: await publish(FIRE_EXTINGUISHER_ROUND),
      fillIn: checkExtinguishers,
      usualMinutes: 22,
    },
    incident: {
      version: await publish(INCIDENT_REPORT),
      fillIn: reportIncident,
      usualMinutes: 12,
    },
    audit: {
      version: await publish(SITE_AUDIT),
      fillIn: auditSite,
      usualMinutes: 55,
    },
  };
}
