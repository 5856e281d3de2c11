import type { Colleague, Invitation } from "@fieldwork/core/api/accounts";
import { sortedByName } from "../../store/sorted-by-name";

export type TeamRow =
  | { kind: "invitation"; id: string; invitation: Invitation }
  | { kind: "member"; id: string; member: Colleague };

/** Open invitations, then active members, then former ones, each by name. */
export function teamRows(
  members: Colleague[],
  invitations: Invitation[],
): TeamRow[] {
  const invited = sortedByName(invitations, ({ email }) => email);
  const joined = sortedByName(members, ({ display_name }) => display_name).sort(
    (a, b) => Number(b.active) - Number(a.active),
  );
  return [
    ...invited.map((invitation): TeamRow => ({
      kind: "invitation",
      id: invitation.id,
      invitation,
    })),
    ...joined.map((member): TeamRow => ({
      kind: "member",
      id: member.id,
      member,
    })),
  ];
}

export function searchTextOf(row: TeamRow): string {
  return row.kind === "member"
    ? `${row.member.display_name} ${row.member.email ?? ""}`
    : row.invitation.email;
}
