import { expect, test } from "vitest";
import { ACCESS_TOKEN, createTokens } from "./tokens";

const CLAIMS = { sub: "a member", org_id: "an organization" };

async function verifiedOnce() {
  const clock = { now: new Date("2027-03-01T08:00:00Z") };
  const tokens = await createTokens("a test key", () => clock.now);
  const token = await tokens.sign(ACCESS_TOKEN, CLAIMS);
  await tokens.verify(ACCESS_TOKEN, token);
  return { clock, verifyAs: (kind) => tokens.verify(kind, token) };
}

test.each([
  ["08:14:59", CLAIMS],
  ["08:15:00", undefined],
])(
  "a token that was verified at 08:00 gives at %s %o",
  async (time, claims) => {
    const { clock, verifyAs } = await verifiedOnce();

    clock.now = new Date(`2027-03-01T${time}Z`);

    expect(await verifyAs(ACCESS_TOKEN)).toEqual(claims);
  },
);

test("a token that was verified does not pass as another kind", async () => {
  const { verifyAs } = await verifiedOnce();

  expect(await verifyAs({ ...ACCESS_TOKEN, audience: "file" })).toBeUndefined();
});
