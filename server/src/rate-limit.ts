import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { Problem } from "./http/problem";
import type { Parts } from "./parts";

/** Counted in PostgreSQL, so it holds across processes and restarts. */
export type RateLimit = {
  name: string;
  allowed: number;
  perSeconds: number;
  refusal: string;
};

function counterFor(parts: Parts, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: parts.pool,
    storeType: "pool",
    tableName: "rate_limits",
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.allowed,
    duration: limit.perSeconds,
  });
}

/** Refuses with 429 once `subject` has used up the limit. Call it outside a transaction. */
export async function spend(
  parts: Parts,
  limit: RateLimit,
  subject: string,
  uses = 1,
): Promise<void> {
  try {
    await counterFor(parts, limit).consume(
      parts.tokens.keyedHash(subject),
      uses,
    );
  } catch (error) {
    throw error instanceof RateLimiterRes
      ? new Problem("too_many_requests", limit.refusal)
      : error;
  }
}

export async function refund(
  parts: Parts,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await counterFor(parts, limit).reward(parts.tokens.keyedHash(subject));
}
