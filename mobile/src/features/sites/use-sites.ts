import type { Site } from "@fieldwork/core/api/sites";
import type { UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";
import { listSites } from "../../store/sites";
import { useStored } from "../../store/use-stored";
import { nearestFirst, type NearbySite } from "./nearest-first";
import { useHere } from "./use-here";

/** Archived ones too. */
export function useSites(): UseQueryResult<Site[]> {
  return useStored(["sites"], ["all-sites"], listSites);
}

export function useNearestFirst(sites: Site[] | undefined): NearbySite[] {
  const here = useHere(sites?.some(({ lat }) => lat !== null) ?? false);
  return useMemo(() => nearestFirst(sites ?? [], here), [sites, here]);
}
