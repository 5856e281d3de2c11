import {
  SUBMISSION_STATE_NAMES,
  SUBMISSION_STATES,
  type SubmissionState,
} from "@fieldwork/core/workflow/submission";
import type { Sql } from "../../../device/storage";
import { listColleagues } from "../../../store/colleagues";
import { listSites } from "../../../store/sites";
import { listTemplates } from "../../../store/templates";
import { useStored } from "../../../store/use-stored";
import type { Choice } from "../../../ui/choice-row";

type FilterChoices = {
  state: Choice<SubmissionState>[];
  template_id: Choice[];
  author_id: Choice[];
  site_id: Choice[];
};

const STATES = SUBMISSION_STATES.map((value) => ({
  value,
  label: SUBMISSION_STATE_NAMES[value],
}));

/** With archived forms and sites and deactivated members, since older work names them. */
export function useFilterChoices(): FilterChoices {
  const { data } = useStored(
    ["templates", "colleagues", "sites"],
    ["filter-choices"],
    readChoices,
  );
  return data ?? { state: STATES, template_id: [], author_id: [], site_id: [] };
}

async function readChoices(sql: Sql): Promise<FilterChoices> {
  const templates = await listTemplates(sql);
  const colleagues = await listColleagues(sql);
  const sites = await listSites(sql);
  return {
    state: STATES,
    template_id: templates
      .filter((template) => template.current_version > 0)
      .map(({ id, name, state }) => ({
        value: id,
        label: name,
        detail: state === "archived" ? "Archived" : undefined,
      })),
    author_id: colleagues.map(({ id, display_name, active }) => ({
      value: id,
      label: display_name,
      detail: active ? undefined : "Deactivated",
    })),
    site_id: sites.map(({ id, name }) => ({ value: id, label: name })),
  };
}
