import { errorBody } from "@fieldwork/core/api/errors";
import type { Hono, MiddlewareHandler } from "hono";
import {
  describeRoute,
  openAPIRouteHandler,
  resolver,
  type DescribeRouteOptions,
} from "hono-openapi";
import type { z } from "zod";
import type { PublicEnv } from "./env";

function responsesOf(
  answer: z.ZodType,
  status: number,
): DescribeRouteOptions["responses"] {
  return {
    [status]: {
      description: "Success",
      content: { "application/json": { schema: resolver(answer) } },
    },
    default: {
      description: "A refusal",
      content: { "application/json": { schema: resolver(errorBody) } },
    },
  };
}

/** Puts a route and its answer in the OpenAPI document. `validate` adds its input. */
export function describe(
  summary: string,
  answer: z.ZodType,
  status = 200,
): MiddlewareHandler {
  return describeRoute({ summary, responses: responsesOf(answer, status) });
}

/** The same, for a route that needs no access token. */
export function describeOpen(
  summary: string,
  answer: z.ZodType,
  status = 200,
): MiddlewareHandler {
  const responses = responsesOf(answer, status);
  return describeRoute({ summary, responses, security: [] });
}

/** For an HTML page that anyone may open. */
export function describePage(summary: string): MiddlewareHandler {
  const responses = { 200: { description: "The page" } };
  return describeRoute({ summary, responses, security: [] });
}

/** For a file behind a signed link. */
export function describeLink(summary: string): MiddlewareHandler {
  return describeRoute({
    summary,
    security: [],
    responses: {
      200: { description: "The file" },
      206: { description: "The range asked for" },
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
