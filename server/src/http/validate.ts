import { messagesByField } from "@fieldwork/core/api/errors";
import { MAX_REQUEST_BYTES, MEGABYTE } from "@fieldwork/core/limits";
import type { Context, Env, MiddlewareHandler } from "hono";
import { validator } from "hono-openapi";
import { z } from "zod";
import { Problem } from "./problem";
import { parseStorableJson, storableText } from "./storable-text";

type Target = "json" | "query" | "param";

const MAX_REPORTED_FIELDS = 50;
/** A fault is named in a body of up to one value for this much of its size limit. */
const BYTES_PER_EXPLAINED_VALUE = 40;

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
    const input =
      target === "json"
        ? await readJson(c, schema, maxBytes)
        : readTexts(c, target);
    const result = schema.safeParse(input);
    if (!result.success) throw malformed(result.error);

    c.req.addValidatedData(target, result.data as object);
    await next();
  };
  // hono-openapi finds a route's schemas in the properties of its middleware.
  return Object.assign(parse, validator(target, schema));
}

async function readJson(
  c: Context,
  schema: z.ZodType,
  maxBytes: number,
): Promise<unknown> {
  const text = new TextDecoder().decode(await readBody(c, maxBytes));
  const json = parseStorableJson(text);

  // Parsing gathers every fault, and millions of them would fill the memory.
  // `z.validate` stops at the first, but cannot say where it is.
  const maxValues = Math.floor(maxBytes / BYTES_PER_EXPLAINED_VALUE);
  const isCrowded =
    text.length > maxValues && text.split(",", maxValues).length === maxValues;
  if (isCrowded && !z.validate(schema, json))
    throw new Problem(
      "malformed_request",
      "Something in this request has the wrong shape or passes a limit. It has too many values to say which.",
    );
  return json;
}

function readTexts(c: Context, target: Target): Record<string, string> {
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
  try {
    return await readUpTo(c, maxBytes);
  } catch (error) {
    // Phones lose their signal all day, and that is no failure of the server's.
    if (c.req.raw.signal.aborted)
      throw new Problem("malformed_request", "The request was cut off.");
    throw error;
  }
}

async function readUpTo(c: Context, maxBytes: number): Promise<Uint8Array> {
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
