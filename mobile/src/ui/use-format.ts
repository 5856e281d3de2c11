import { useRuntime } from "../runtime-context";
import type { Format } from "./format";

/** Dates and numbers as this phone writes them. */
export function useFormat(): Format {
  return useRuntime().format;
}
