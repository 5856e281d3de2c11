import { useMemo, type ReactNode } from "react";
import { listAllSites } from "../../store/sites";
import { useStored } from "../../store/use-stored";
import type { Choice } from "../../ui/choice-row";
import { SelectField } from "../../ui/select-field";
import { useFormat } from "../../ui/use-format";
import { distanceText, nearestFirst } from "./nearest-first";
import { useHere } from "./use-here";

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
  const sites = useStored(["sites"], ["all-sites"], listAllSites).data;
  const here = useHere(sites);
  const format = useFormat();

  const choices = useMemo((): Choice<string | undefined>[] => {
    const offered = (sites ?? []).filter(
      (site) => !site.archived || withArchived || site.id === value,
    );
    return [
      { value: undefined, label: noneLabel },
      ...nearestFirst(offered, here).map((site) => ({
        value: site.id,
        label: site.name,
        detail: site.archived ? "Archived" : distanceText(site.metres, format),
      })),
    ];
  }, [sites, here, format, value, noneLabel, withArchived]);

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
