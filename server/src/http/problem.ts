import {
  ERROR_STATUS,
  type ErrorBody,
  type ErrorCode,
} from "@fieldwork/core/api/errors";
import type { Context } from "hono";
import { HTTPException } from "hono/http-exception";
import { loggable } from "../loggable";
import type { PublicEnv } from "./env";

/** A refusal. Its message is shown to the user as it stands. */
export class Problem extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

export function notFound(what: string): Problem {
  return new Problem("not_found", `There is no such ${what}.`);
}

/** A refusal that the app shows beside one field. */
export function fieldProblem(
  code: ErrorCode,
  field: string,
  message: string,
): Problem {
  return new Problem(code, message, { [field]: message });
}

function problemOf(error: Error): Problem {
  if (error instanceof Problem) return error;
  if (error instanceof HTTPException && error.status === 400) {
    return new Problem("malformed_request", error.message);
  }
  return new Problem(
    "server_error",
    "Something went wrong on the server. Try again.",
  );
}

export function answerError(error: Error, c: Context<PublicEnv>): Response {
  const { code, message, fields } = problemOf(error);
  if (code === "server_error")
    c.var.parts.log.error(loggable(error), "request failed");

  const body: ErrorBody = { error: { code, message, fields } };
  return c.json(body, ERROR_STATUS[code]);
}
