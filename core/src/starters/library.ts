import { FORKLIFT_PRE_USE_CHECK, HOT_WORK_CHECKLIST } from "./checklists";
import { EYEWASH_INSTALLATION, PUMP_SERVICE } from "./equipment";
import {
  EXCAVATION_INSPECTION,
  FIRE_EXTINGUISHER_ROUND,
  SCAFFOLD_INSPECTION,
} from "./inspections";
import { INCIDENT_REPORT, SAFETY_CLIMATE_SURVEY, TOOLBOX_TALK } from "./people";
import { SITE_AUDIT } from "./site-audit";
import type { Starter } from "./starter";

/** Starting points to adapt. None claims to meet a law or a standard. */
export const STARTERS: Starter[] = [
  SCAFFOLD_INSPECTION,
  FORKLIFT_PRE_USE_CHECK,
  FIRE_EXTINGUISHER_ROUND,
  INCIDENT_REPORT,
  TOOLBOX_TALK,
  SITE_AUDIT,
  HOT_WORK_CHECKLIST,
  EXCAVATION_INSPECTION,
  PUMP_SERVICE,
  EYEWASH_INSTALLATION,
  SAFETY_CLIMATE_SURVEY,
];
