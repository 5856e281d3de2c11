import { expect, test } from "vitest";
import { ok, serverForFile } from "../../test/harness";
import { readSettings } from "../settings";

const server = await serverForFile({
  FOUNDER_DOMAINS: "acme.example, @Acme.Test",
});

test.each(["ana@acme.example", "ben@acme.test"])(
  "%s may found an organization",
  async (email) => {
    expect((await server.founder({ email })).roles).toContain("admin");
  },
);

test.each([
  "eve@example.com",
  "eve@not-acme.example",
  "eve@mail.acme.example",
  "eve@acme.example.test",
  "acme.example@example.com",
])("%s may not", async (email) => {
  await expect(server.founder({ email })).rejects.toThrow(
    /403.*cannot start an organization here/,
  );
});

test("a newcomer is told beforehand that they may not found one", async () => {
  expect((await ok(server.verify("nina@example.com"))).may_found).toBe(false);
});

test("an invited person joins from any domain", async () => {
  const admin = await server.founder({ email: "cem@acme.example" });

  const contractor = await server.colleague(admin, ["operator"], {
    email: "dora@example.com",
  });

  expect(contractor.org_id).toBe(admin.org_id);
});

test.each([",", "ana@acme.example", "*.acme.example"])(
  "the setting %j is refused at start",
  (FOUNDER_DOMAINS) => {
    expect(() =>
      readSettings({ ...server.variables, FOUNDER_DOMAINS }),
    ).toThrow("FOUNDER_DOMAINS must list e-mail domains");
  },
);
