import { ROLES, type Role } from "@fieldwork/core/workflow/roles";

export type DemoPerson = {
  email: string;
  name: string;
  roles: readonly Role[];
};

export const ORGANIZATION = {
  name: "Northgate Construction",
  time_zone: "Europe/London",
};

export const PEOPLE = {
  founder: {
    email: "founder@example.com",
    name: "Frances Whitlock",
    roles: ROLES,
  },
  admin: { email: "admin@example.com", name: "Aisha Rahman", roles: ["admin"] },
  designer: {
    email: "designer@example.com",
    name: "Daniel Okoro",
    roles: ["designer"],
  },
  supervisor: {
    email: "supervisor@example.com",
    name: "Siobhan Kelly",
    roles: ["supervisor"],
  },
  operator: {
    email: "operator@example.com",
    name: "Omar Haddad",
    roles: ["operator"],
  },
  marta: {
    email: "marta@example.com",
    name: "Marta Kowalczyk",
    roles: ["operator"],
  },
  tom: { email: "tom@example.com", name: "Tom Ashworth", roles: ["operator"] },
} satisfies Record<string, DemoPerson>;

/** Whom a newcomer is told to try: someone with every role, then one member for each. */
export const SUGGESTED_SIGN_INS = [
  PEOPLE.founder,
  PEOPLE.operator,
  PEOPLE.supervisor,
  PEOPLE.designer,
  PEOPLE.admin,
];
