import { createHmac, subtle } from "node:crypto";
import { errors, jwtVerify, SignJWT, type JWTPayload } from "jose";
import { LRUCache } from "lru-cache";
import { z } from "zod";

const REMEMBERED_TOKENS = 5_000;

/** Each kind has its own audience, so that none can stand in for another. */
export type TokenKind<Claims> = {
  audience: string;
  lifeSeconds: number;
  claims: z.ZodType<Claims>;
};

export const ACCESS_TOKEN: TokenKind<{ sub: string; org_id: string }> = {
  audience: "access",
  lifeSeconds: 15 * 60,
  claims: z.object({ sub: z.string(), org_id: z.string() }),
};

export const SIGNUP_TOKEN: TokenKind<{ email: string }> = {
  audience: "signup",
  lifeSeconds: 30 * 60,
  claims: z.object({ email: z.string() }),
};

export type Tokens = {
  sign: <Claims extends JWTPayload>(
    kind: TokenKind<Claims>,
    claims: Claims,
  ) => Promise<string>;
  /** Undefined if the token is forged, expired or of another kind. */
  verify: <Claims>(
    kind: TokenKind<Claims>,
    token: string,
  ) => Promise<Claims | undefined>;
  /** For secrets that are stored: useless to someone who has only the database. */
  keyedHash: (secret: string) => string;
};

export async function createTokens(
  secretKey: string,
  now: () => Date,
): Promise<Tokens> {
  // Given raw bytes, jose would import the key again for every token.
  const key = await subtle.importKey(
    "raw",
    Buffer.from(secretKey),
    { name: "HMAC", hash: "SHA-256" },
    false,
    ["sign", "verify"],
  );

  // A phone sends one token many times over, and only its expiry can change.
  const verified = new LRUCache<string, JWTPayload>({ max: REMEMBERED_TOKENS });

  async function payloadOf(
    token: string,
    audience: string,
  ): Promise<JWTPayload> {
    const currentDate = now();
    const known = verified.get(token);
    if (
      known?.aud === audience &&
      (known.exp ?? 0) * 1000 > currentDate.getTime()
    )
      return known;

    const checks = { algorithms: ["HS256"], audience, currentDate };
    const { payload } = await jwtVerify(token, key, checks);
    verified.set(token, payload);
    return payload;
  }

  return {
    sign(kind, claims) {
      return new SignJWT(claims)
        .setProtectedHeader({ alg: "HS256" })
        .setAudience(kind.audience)
        .setExpirationTime(new Date(now().getTime() + kind.lifeSeconds * 1000))
        .sign(key);
    },
    async verify(kind, token) {
      try {
        const payload = await payloadOf(token, kind.audience);
        return kind.claims.safeParse(payload).data;
      } catch (error) {
        if (error instanceof errors.JOSEError) return undefined;
        throw error;
      }
    },
    keyedHash(secret) {
      return createHmac("sha256", secretKey)
        .update(`stored ${secret}`)
        .digest("hex");
    },
  };
}
