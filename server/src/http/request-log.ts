import { createMiddleware } from "hono/factory";
import { routePath } from "hono/route";
import type { PublicEnv } from "./env";

/** Logs the route's pattern and not the address, which may be a signed link. */
export const logRequest = createMiddleware<PublicEnv>(async (c, next) => {
  const startedMs = performance.now();
  await next();
  c.var.parts.log.info(
    {
      method: c.req.method,
      route: routePath(c),
      status: c.res.status,
      ms: Math.round(performance.now() - startedMs),
    },
    "request",
  );
});
