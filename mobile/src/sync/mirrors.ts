import { actionsMirror, siteActionsMirror } from "../store/actions";
import { colleaguesMirror } from "../store/colleagues";
import type { Mirror } from "../store/mirror";
import { sitesMirror } from "../store/sites";
import { tasksMirror } from "../store/tasks";

/** The lists that need nothing but copying. */
export const PLAIN_MIRRORS: Mirror[] = [
  tasksMirror,
  actionsMirror,
  sitesMirror,
  siteActionsMirror,
  colleaguesMirror,
];
