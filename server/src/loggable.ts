import pg from "pg";

/**
 * The part of an error that is safe to log. An error's other properties can
 * hold users' data, PostgreSQL quotes values in its messages, and a mail
 * server's refusal can quote the subject, with a sign-in code in it.
 */
export function loggable(error: unknown): { error: object } {
  if (error instanceof pg.DatabaseError) {
    const { code, routine, table, column, constraint } = error;
    const stack = error.stack?.replace(error.message, "");
    return { error: { code, routine, table, column, constraint, stack } };
  }
  if (error instanceof Error && "responseCode" in error) {
    const stack = error.stack?.replace(error.message, "");
    return { error: { smtp_status: error.responseCode, stack } };
  }
  if (error instanceof Error) return { error: { stack: error.stack } };
  return { error: { thrown: typeof error } };
}
