import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { ROLES } from "@fieldwork/core/workflow/roles";
import { admit } from "@fieldwork/server/accounts/sign-ins";
import { startTestServer } from "@fieldwork/server/test/test-server";
import { newEmail } from "../../../core/test/people";

/** The real server, for tests that need hundreds of teams: their members skip the e-mail code. */
export async function openStage() {
  const server = await startTestServer();
  const { parts } = server;
  parts.mailer = { send: async () => {} };
  parts.log.level = "error";
  const phones = mkdtempSync(path.join(tmpdir(), "fieldwork-phones-"));
  process.env.TEST_FOLDER = phones;

  const signIn = async ({ email }) => server.person(await admit(parts, email));

  async function newMember(org_id, display_name, roles) {
    const member = { org_id, display_name, roles, email: newEmail() };
    await parts.db.insertInto("members").values(member).execute();
    return signIn(member);
  }

  async function newTeam() {
    const { id } = await parts.db
      .insertInto("organizations")
      .values({ name: "Acme Safety", time_zone: "Europe/Rome" })
      .returning("id")
      .executeTakeFirstOrThrow();
    return {
      supervisor: await newMember(id, "Sue", [...ROLES]),
      operators: [
        await newMember(id, "Ana", ["operator"]),
        await newMember(id, "Ben", ["operator"]),
      ],
    };
  }

  async function close() {
    await server.stop();
    rmSync(phones, { recursive: true });
  }

  return { server, signIn, newTeam, close };
}
