import type { SubmissionFilter } from "@fieldwork/core/api/submissions";

export const FILTER_PARTS = [
  "state",
  "template_id",
  "author_id",
  "site_id",
  "from",
  "to",
] as const;
export type FilterPart = (typeof FILTER_PARTS)[number];

export type FilterProps = {
  filter: SubmissionFilter;
  onChange: (filter: SubmissionFilter) => void;
  /** What can be filtered by. The default is everything. */
  parts?: readonly FilterPart[];
};

export function isFiltered(filter: SubmissionFilter): boolean {
  return FILTER_PARTS.some((part) => filter[part] !== undefined);
}

export function without(
  filter: SubmissionFilter,
  parts: readonly FilterPart[],
): SubmissionFilter {
  const rest = { ...filter };
  for (const part of parts) delete rest[part];
  return rest;
}
