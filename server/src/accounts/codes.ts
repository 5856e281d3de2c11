import { randomInt } from "node:crypto";
import { DAY_SECONDS, HOUR_SECONDS, MINUTE_MS } from "@fieldwork/core/calendar";
import { Problem } from "../http/problem";
import { loggable } from "../loggable";
import type { Parts } from "../parts";
import { refund, spend, type RateLimit } from "../rate-limit";

const CODE_LIFE_MINUTES = 10;
const MAX_TRIES_PER_CODE = 5;

const CODES_PER_EMAIL: RateLimit = {
  name: "codes-per-email",
  allowed: 10,
  perSeconds: HOUR_SECONDS,
  refusal: "Too many codes were sent to this address. Try again in an hour.",
};

const CODES_PER_NETWORK: RateLimit = {
  name: "codes-per-network",
  allowed: 300,
  perSeconds: HOUR_SECONDS,
  refusal:
    "Too many codes were asked for from this network. Try again in an hour.",
};

const WRONG_TRIES: RateLimit = {
  name: "wrong-tries",
  allowed: 20,
  perSeconds: DAY_SECONDS,
  refusal:
    "Too many wrong codes were entered for this address. Try again tomorrow.",
};

/** Does the same for a known address as for a stranger's. */
export async function sendCode(
  parts: Parts,
  email: string,
  network: string,
): Promise<void> {
  await spend(parts, CODES_PER_NETWORK, network);
  await spend(parts, CODES_PER_EMAIL, email);

  const code = randomInt(1_000_000).toString().padStart(6, "0");
  const stored = {
    code_hash: parts.tokens.keyedHash(`${email} ${code}`),
    tries: 0,
    expires_at: new Date(
      parts.now().getTime() + CODE_LIFE_MINUTES * MINUTE_MS,
    ).toISOString(),
  };
  await parts.db
    .insertInto("sign_in_codes")
    .values({ email, ...stored })
    .onConflict((conflict) => conflict.column("email").doUpdateSet(stored))
    .execute();

  await mailCode(parts, email, code);
}

/** Sent directly and not as a job, so that no queue holds a code. */
async function mailCode(
  parts: Parts,
  email: string,
  code: string,
): Promise<void> {
  try {
    await parts.mailer.send({
      to: email,
      subject: `${code} is your Fieldwork sign-in code`,
      text:
        `Your sign-in code is ${code}.\n\n` +
        `It works once, for ${CODE_LIFE_MINUTES} minutes. If you did not ask for it, ignore this message.`,
    });
  } catch (error) {
    parts.log.error(loggable(error), "a sign-in code was not mailed");
    await refund(parts, CODES_PER_EMAIL, email);
    throw new Problem(
      "mail_unavailable",
      "The code could not be e-mailed. Try again.",
    );
  }
}

/** Each try is counted before it is judged, so parallel guesses gain nothing. */
export async function redeemCode(
  parts: Parts,
  email: string,
  code: string,
): Promise<void> {
  await spend(parts, WRONG_TRIES, email);

  const counted = await parts.db
    .updateTable("sign_in_codes")
    .set((eb) => ({ tries: eb("tries", "+", 1) }))
    .where("email", "=", email)
    .where("tries", "<", MAX_TRIES_PER_CODE)
    .where("expires_at", ">", parts.now().toISOString())
    .returning("email")
    .executeTakeFirst();
  const redeemed =
    counted &&
    (await parts.db
      .deleteFrom("sign_in_codes")
      .where("email", "=", email)
      .where("code_hash", "=", parts.tokens.keyedHash(`${email} ${code}`))
      .returning("email")
      .executeTakeFirst());
  if (!redeemed) {
    throw new Problem(
      "invalid_code",
      "This code is wrong or has expired. Check it, or ask for a new one.",
    );
  }

  await refund(parts, WRONG_TRIES, email);
}
