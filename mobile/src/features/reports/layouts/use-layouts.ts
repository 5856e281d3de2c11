import { layout, type Layout } from "@fieldwork/core/api/reports";
import type { UseQueryResult } from "@tanstack/react-query";
import { useRemoteList } from "../../../api/use-remote";
import { useFilterChoices } from "../../submissions/filter/use-filter-choices";

export function useLayouts(): UseQueryResult<Layout[]> {
  return useRemoteList(["report_layout"], "/report-layouts", layout);
}

/** By template id. */
export function useFormNames(): Map<string, string> {
  const forms = useFilterChoices().template_id;
  return new Map(forms.map(({ value, label }) => [value, label]));
}
