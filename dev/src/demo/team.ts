import { randomUUID } from "node:crypto";
import { invitation, signIn } from "@fieldwork/core/api/accounts";
import { NOTICE_KINDS } from "@fieldwork/core/api/notices";
import { SIGNUP_TOKEN } from "@fieldwork/server/accounts/tokens";
import type { Parts } from "@fieldwork/server/parts";
import type { BackdatedApi } from "./backdated-api";
import { ORGANIZATION, PEOPLE, type DemoPerson } from "./people";

type Send = (path: string, body?: object, at?: Date) => Promise<unknown>;

export type DemoMember = DemoPerson & { id: string; post: Send; put: Send };
export type Team = Record<keyof typeof PEOPLE, DemoMember>;

const NO_MAILS = Object.fromEntries(NOTICE_KINDS.map((kind) => [kind, false]));

/** Everyone joins under a throwaway address and gets no mail, until `giveRealAddresses`. */
export async function seedTeam(parts: Parts, api: BackdatedApi): Promise<Team> {
  async function signUp(
    person: DemoPerson,
    email: string,
    path: string,
    details = {},
  ): Promise<DemoMember> {
    const signup_token = await parts.tokens.sign(SIGNUP_TOKEN, { email });
    const body = { ...details, signup_token, display_name: person.name };
    const { member, access_token } = signIn.parse(
      await api.send({ method: "POST", path, body }),
    );
    await api.send(
      { method: "PATCH", path: "/notice-settings", body: NO_MAILS },
      access_token,
    );
    return {
      ...person,
      id: member.id,
      post: (path, body, at) =>
        api.send({ method: "POST", path, body, at }, access_token),
      put: (path, body, at) =>
        api.send({ method: "PUT", path, body, at }, access_token),
    };
  }

  const founder = await signUp(
    PEOPLE.founder,
    throwawayAddress(),
    "/organizations",
    ORGANIZATION,
  );

  async function join(person: DemoPerson): Promise<DemoMember> {
    const email = throwawayAddress();
    const { id } = invitation.parse(
      await founder.post("/invitations", { email, roles: person.roles }),
    );
    return signUp(person, email, `/invitations/${id}/accept`);
  }

  return {
    founder,
    admin: await join(PEOPLE.admin),
    designer: await join(PEOPLE.designer),
    supervisor: await join(PEOPLE.supervisor),
    operator: await join(PEOPLE.operator),
    marta: await join(PEOPLE.marta),
    tom: await join(PEOPLE.tom),
  };
}

function throwawayAddress(): string {
  return `${randomUUID()}@example.com`;
}

export function giveRealAddresses(parts: Parts, team: Team): Promise<void> {
  return parts.db.transaction().execute(async (db) => {
    for (const { id, email } of Object.values(team))
      await db
        .updateTable("members")
        .set({ email })
        .where("id", "=", id)
        .execute();

    const demoOrg = db
      .selectFrom("members")
      .select("org_id")
      .where("id", "=", team.founder.id);
    for (const table of ["notices", "muted_notices"] as const)
      await db.deleteFrom(table).where("org_id", "=", demoOrg).execute();
  });
}
