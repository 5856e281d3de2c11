import { expect } from "vitest";

/** What a member was told, once every mail that is queued has gone. */
export async function toldTo(server, member) {
  async function countQueued() {
    const { rows } = await server.parts.pool.query(
      "select count(*) from pgboss.job where name = 'mail' and state < 'completed'",
    );
    return rows[0].count;
  }

  await expect.poll(countQueued).toBe(0);
  return server
    .mailsTo(member.email)
    .filter(({ text }) => text.includes("To turn these e-mails off"));
}

export async function subjectsTo(server, member) {
  return (await toldTo(server, member)).map(({ subject }) => subject);
}
