import { expect, test } from "vitest";
import { newEmail, ok, refusalOf, serverForFile } from "../test/harness";
import { readSettings } from "./settings";

const server = await serverForFile();
const anyone = server.client();

test("health answers without a token", async () => {
  expect((await anyone.get("/health")).status).toBe(200);
});

test("no cache may keep a member's answer", async () => {
  const fran = await server.founder();

  const { headers } = await fran.get("/templates");

  expect(headers.get("cache-control")).toBe("no-store");
});

test("a body that is not JSON is malformed", async () => {
  expect(refusalOf(await anyone.post("/auth/code", Buffer.from("{")))).toBe(
    "400 malformed_request",
  );
});

test("a bad value is named with its field", async () => {
  const { body } = await anyone.post("/auth/code", { email: "ana" });

  expect(body.error.fields).toEqual({
    email: "Enter an e-mail address, such as ana@example.com.",
  });
});

test("a body past the limit is too large", async () => {
  expect(
    refusalOf(
      await anyone.post("/auth/code", { email: "a".repeat(1_100_000) }),
    ),
  ).toBe("413 too_large");
});

test("characters that PostgreSQL cannot store are taken out of text", async () => {
  const founder = await server.founder({
    display_name: "Pump\u0000 3 \ud83d 🙂",
  });

  expect(founder.display_name).toBe("Pump 3 \ufffd 🙂");
});

test("the OpenAPI document holds a route's own request schema", async () => {
  const { paths } = await ok(anyone.get("/openapi.json"));

  expect(
    paths["/invitations"].post.requestBody.content["application/json"].schema
      .required,
  ).toEqual(["email", "roles"]);
});

test("a backlog of jobs is worked off without waiting for a poll", async () => {
  const admin = await server.founder();
  const emails = Array.from({ length: 30 }, () => newEmail());

  await Promise.all(
    emails.map((email) =>
      admin.post("/invitations", { email, roles: ["operator"] }),
    ),
  );

  await expect.poll(() => emails.flatMap(server.mailsTo)).toHaveLength(30);
});

test("missing and bad settings are named", () => {
  const variables = { ...server.variables, SECRET_KEY: "short", SMTP_URL: "" };

  expect(() => readSettings(variables)).toThrow(
    "SECRET_KEY must have 32 characters or more. SMTP_URL is missing.",
  );
});

test("a missing place for files is named beside other faults", () => {
  const variables = { ...server.variables, STORAGE_DIR: "", SMTP_URL: "" };

  expect(() => readSettings(variables)).toThrow(
    "SMTP_URL is missing. STORAGE_DIR or S3_BUCKET is missing.",
  );
});
