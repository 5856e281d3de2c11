import { standing, type Standing } from "@fieldwork/core/api/standings";
import { hasRole } from "@fieldwork/core/workflow/roles";
import type { Mirror } from "./mirror";

export const standingsMirror: Mirror<Standing> = {
  name: "standings",
  entities: ["submission"],
  path: (member) => (hasRole(member, "operator") ? "/standings" : null),
  item: standing,
};
