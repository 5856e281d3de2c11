import { useQuery } from "@tanstack/react-query";
import type { Location, Point } from "../../device/place";
import { useDevice } from "../../runtime-context";

const WAIT_FOR_FIX_MS = 15_000;
const GOOD_FOR_MS = 60_000;

/** Any fix will do for sorting sites, even an old or rough one. */
async function firstFix(
  location: Location,
  unwanted: AbortSignal,
): Promise<Point | null> {
  if (!(await location.hasPermission())) return null;

  let settle: (point: Point | null) => void;
  const point = new Promise<Point | null>((resolve) => (settle = resolve));
  unwanted.addEventListener("abort", () => settle(null));
  const stop = await location.watch((fix) => settle(fix));
  if (stop === "turned_off") return null;

  const timer = setTimeout(() => settle(null), WAIT_FOR_FIX_MS);
  return point.finally(() => {
    clearTimeout(timer);
    stop();
  });
}

/** Where the phone is, if location is allowed already. It never asks. */
export function useHere(wanted: boolean): Point | null {
  const { location } = useDevice();
  const { data } = useQuery({
    queryKey: ["here"],
    queryFn: ({ signal }) => firstFix(location, signal),
    enabled: wanted,
    staleTime: GOOD_FOR_MS,
  });
  return data ?? null;
}
