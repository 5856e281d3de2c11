import { useMemo, type ReactNode } from "react";
import type { Choice } from "../../ui/choice-row";
import { SelectField } from "../../ui/select-field";
import { useFormat } from "../../ui/use-format";
import { distanceText } from "./nearest-first";
import { useNearestFirst, useSites } from "./use-sites";

type Props = {
  value: string | undefined;
  onChange: (siteId: string | undefined) => void;
  error?: string;
  /** What choosing no site is called. */
  noneLabel?: string;
  /** For a filter, since older work names archived sites. */
  withArchived?: boolean;
};

/** Picks a saved site, nearest first. It works offline, and is absent while there are none. */
export function SiteField({
  value,
  onChange,
  error,
  noneLabel = "No site",
  withArchived,
}: Props): ReactNode {
  const sites = useNearestFirst(useSites().data);
  const format = useFormat();

  const choices = useMemo((): Choice<string | undefined>[] => {
    const offered = sites.filter(
      (site) => !site.archived || withArchived || site.id === value,
    );
    return [
      { value: undefined, label: noneLabel },
      ...offered.map((site) => ({
        value: site.id,
        label: site.name,
        detail: site.archived ? "Archived" : distanceText(site.metres, format),
      })),
    ];
  }, [sites, format, value, noneLabel, withArchived]);

  if (choices.length === 1) return null;
  return (
    <SelectField
      label="Site"
      error={error}
      choices={choices}
      value={value}
      onChange={onChange}
    />
  );
}
