import { messagesByField } from "@fieldwork/core/api/errors";
import { MAX_REQUEST_BYTES, MEGABYTE } from "@fieldwork/core/limits";
import type { Context, Env, MiddlewareHandler } from "hono";
import { validator } from "hono-openapi";
import type { z } from "zod";
import { Problem } from "./problem";
import { parseStorableJson, storableText } from "./storable-text";

type Target = "json" | "query" | "param";

const MAX_REPORTED_FIELDS = 50;

/**
 * Parses one part of a request for `c.req.valid(target)`, and puts its schema
 * in the OpenAPI document. A body is counted as it arrives, up to `maxBytes`.
 */
export function validate<T extends Target, Output>(
  target: T,
  schema: z.ZodType<Output>,
  maxBytes = MAX_REQUEST_BYTES,
): MiddlewareHandler<Env, string, { out: Record<T, Output> }> {
  const parse: MiddlewareHandler = async (c, next) => {
    const result = schema.safeParse(await inputOf(c, target, maxBytes));
    if (!result.success) throw malformed(result.error);

    c.req.addValidatedData(target, result.data as object);
    await next();
  };
  // hono-openapi finds a route's schemas in the properties of its middleware.
  return Object.assign(parse, validator(target, schema));
}

async function inputOf(
  c: Context,
  target: Target,
  maxBytes: number,
): Promise<unknown> {
  if (target === "json") {
    const body = await readBody(c, maxBytes);
    return parseStorableJson(new TextDecoder().decode(body));
  }
  const texts: Record<string, string> =
    target === "query" ? c.req.query() : c.req.param();
  return Object.fromEntries(
    Object.entries(texts)
      .filter(([, text]) => text !== "")
      .map(([name, text]) => [name, storableText(text)]),
  );
}

export async function readBody(
  c: Context,
  maxBytes: number,
): Promise<Uint8Array> {
  const declaredBytes = c.req.header("content-length");
  if (declaredBytes !== undefined) {
    if (Number(declaredBytes) > maxBytes) throw tooLarge(maxBytes);
    return new Uint8Array(await c.req.arrayBuffer());
  }

  const body: AsyncIterable<Uint8Array> | null = c.req.raw.body;
  const chunks: Uint8Array[] = [];
  let bytes = 0;
  for await (const chunk of body ?? []) {
    bytes += chunk.length;
    if (bytes > maxBytes) throw tooLarge(maxBytes);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

function tooLarge(maxBytes: number): Problem {
  return new Problem(
    "too_large",
    `This is larger than the limit of ${maxBytes / MEGABYTE} MB.`,
  );
}

function malformed(error: z.ZodError): Problem {
  const faults = Object.entries(messagesByField(error)).slice(
    0,
    MAX_REPORTED_FIELDS,
  );
  const [field, message] = faults[0] ?? [];
  return new Problem(
    "malformed_request",
    `${field || "The request"}: ${message}`,
    Object.fromEntries(faults),
  );
}
