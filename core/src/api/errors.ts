import { z } from "zod";
import { importChoice } from "./import";

/** Every error code that the server answers with, and its HTTP status. */
export const ERROR_STATUS = {
  malformed_request: 400,

  unauthorized: 401,
  invalid_code: 401,
  invalid_refresh_token: 401,

  forbidden: 403,
  account_inactive: 403,
  not_assignee: 403,

  not_found: 404,

  conflict: 409,
  already_member: 409,
  last_admin: 409,

  too_large: 413,

  broken_rule: 422,
  invalid_answers: 422,
  invalid_template: 422,
  hash_mismatch: 422,
  media_missing: 422,
  too_many_submissions: 422,
  not_a_form: 422,
  ambiguous_import: 422,

  too_many_requests: 429,

  server_error: 500,
  mail_unavailable: 503,
  storage_full: 507,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

/** `code` is any string, so that a phone understands a newer server's errors. */
export const errorBody = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    /** With `ambiguous_import`: what to choose from. */
    choices: z.array(importChoice).optional(),
  }),
});
export type ErrorBody = z.infer<typeof errorBody>;

/** The first message for each field of a failed parse, by its dotted path. */
export function messagesByField(error: z.ZodError): Record<string, string> {
  const messages = new Map<string, string>();
  for (const issue of error.issues) {
    const field = issue.path.join(".");
    if (!messages.has(field)) messages.set(field, issue.message);
  }
  return Object.fromEntries(messages);
}
