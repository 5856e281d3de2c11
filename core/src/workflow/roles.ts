export const ROLES = ["admin", "designer", "supervisor", "operator"] as const;
export type Role = (typeof ROLES)[number];

export function hasRole(member: { roles: Role[] }, role: Role): boolean {
  return member.roles.includes(role);
}
