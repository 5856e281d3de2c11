import { errorBody } from "@fieldwork/core/api/errors";
import type { Hono, MiddlewareHandler } from "hono";
import { describeRoute, openAPIRouteHandler, resolver } from "hono-openapi";
import type { z } from "zod";
import type { PublicEnv } from "./env";

/** Puts a route and its answer in the OpenAPI document. `validate` adds its input. */
export function describe(
  summary: string,
  answer: z.ZodType,
  status = 200,
): MiddlewareHandler {
  return describeRoute({
    summary,
    responses: {
      [status]: {
        description: "Success",
        content: { "application/json": { schema: resolver(answer) } },
      },
      default: {
        description: "A refusal",
        content: { "application/json": { schema: resolver(errorBody) } },
      },
    },
  });
}

export function openApiDocument(
  app: Hono<PublicEnv>,
): MiddlewareHandler<PublicEnv> {
  return openAPIRouteHandler(app, {
    documentation: {
      info: { title: "Fieldwork API", version: "1" },
      components: {
        securitySchemes: { accessToken: { type: "http", scheme: "bearer" } },
      },
      security: [{ accessToken: [] }],
    },
  });
}
