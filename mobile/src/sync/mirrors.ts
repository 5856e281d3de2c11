import { colleaguesMirror } from "../store/colleagues";
import type { Mirror } from "../store/mirror";

/** The lists that need nothing but copying. */
export const PLAIN_MIRRORS: Mirror[] = [colleaguesMirror];
