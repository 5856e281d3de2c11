import type { Colleague, Invitation } from "@fieldwork/core/api/accounts";

export type TeamRow =
  | { kind: "invitation"; id: string; invitation: Invitation }
  | { kind: "member"; id: string; member: Colleague };

/** Open invitations, then active members, then former ones, each by name. */
export function teamRows(
  members: Colleague[],
  invitations: Invitation[],
): TeamRow[] {
  const invited = [...invitations].sort((a, b) =>
    a.email.localeCompare(b.email),
  );
  const joined = [...members].sort(
    (a, b) =>
      Number(b.active) - Number(a.active) ||
      a.display_name.localeCompare(b.display_name),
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
