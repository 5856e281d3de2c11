import { pageOf, type Page } from "@fieldwork/core/api/common";
import { MAX_PAGE_ITEMS } from "@fieldwork/core/limits";
import type { z } from "zod";
import type { Credentials } from "../account/credentials";
import type { Device } from "../device/device";
import {
  answerIn,
  Refusal,
  replyTo,
  type ApiRequest,
  type Reply,
} from "./http";

const NOT_MODIFIED = 304;

/** The server works out an ETag only for a request that offers one. */
const NO_ETAG = '"none"';

type Call = <Answer>(
  path: string,
  schema: z.ZodType<Answer>,
) => Promise<Answer>;
type CallWithBody = <Answer>(
  path: string,
  json: object,
  schema: z.ZodType<Answer>,
) => Promise<Answer>;

/** The server, as one member. Every call throws `Refusal` or `Unreachable` when it fails. */
export type Api = {
  request: <Answer>(
    request: Omit<ApiRequest, "signal">,
    schema: z.ZodType<Answer>,
  ) => Promise<Answer>;
  get: Call;
  delete: Call;
  post: CallWithBody;
  put: CallWithBody;
  patch: CallWithBody;
  /** Gives `known` back if its ETag still stands for the server's answer. */
  getIfChanged: <Answer, Known extends { etag: string | null }>(
    path: string,
    known: Known | undefined,
    schema: z.ZodType<Answer>,
  ) => Promise<Known | { etag: string | null; answer: Answer }>;
  /** Every page of a list. */
  getAll: <Item>(path: string, item: z.ZodType<Item>) => Promise<Item[]>;
};

type QueryValues = Record<string, string | number | boolean | null | undefined>;

/** Adds the values that are set to a path, which may have a query already. */
export function withQuery(path: string, values: QueryValues): string {
  const pairs = Object.entries(values).flatMap(([name, value]) =>
    value === undefined || value === null
      ? []
      : `${name}=${encodeURIComponent(value)}`,
  );
  if (pairs.length === 0) return path;
  return `${path}${path.includes("?") ? "&" : "?"}${pairs.join("&")}`;
}

export function createApi(device: Device, credentials: Credentials): Api {
  function replyWithToken(request: ApiRequest): Promise<Reply> {
    const headers = {
      ...request.headers,
      authorization: `Bearer ${credentials.accessToken()}`,
    };
    return replyTo(device, { ...request, headers, signal: credentials.ended });
  }

  async function replyAsMember(request: ApiRequest): Promise<Reply> {
    try {
      return await replyWithToken(request);
    } catch (error) {
      if (!(error instanceof Refusal && [401, 403].includes(error.status)))
        throw error;
      await credentials.refresh();
      return replyWithToken(request);
    }
  }

  const request: Api["request"] = async (request, schema) =>
    answerIn(await replyAsMember(request), schema);

  const getIfChanged: Api["getIfChanged"] = async (path, known, schema) => {
    const headers = { "if-none-match": known?.etag ?? NO_ETAG };
    const reply = await replyAsMember({ method: "GET", path, headers });
    if (known && reply.status === NOT_MODIFIED) return known;
    return { etag: reply.etag, answer: answerIn(reply, schema) };
  };

  async function getAll<Item>(
    path: string,
    item: z.ZodType<Item>,
  ): Promise<Item[]> {
    const items: Item[] = [];
    let cursor: string | null = null;
    do {
      const page: Page<Item> = await request(
        {
          method: "GET",
          path: withQuery(path, { limit: MAX_PAGE_ITEMS, cursor }),
        },
        pageOf(item),
      );
      items.push(...page.items);
      cursor = page.next_cursor;
    } while (cursor !== null);
    return items;
  }

  return {
    request,
    getAll,
    getIfChanged,
    get: (path, schema) => request({ method: "GET", path }, schema),
    delete: (path, schema) => request({ method: "DELETE", path }, schema),
    post: (path, json, schema) =>
      request({ method: "POST", path, json }, schema),
    put: (path, json, schema) => request({ method: "PUT", path, json }, schema),
    patch: (path, json, schema) =>
      request({ method: "PATCH", path, json }, schema),
  };
}
