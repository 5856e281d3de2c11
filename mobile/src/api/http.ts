import { errorBody, type ErrorBody } from "@fieldwork/core/api/errors";
import type { z } from "zod";
import type { Device } from "../device/device";

export const TIMEOUT_MS = 10_000;

/** JSON cannot be sent in chunks, so a long one gets the time that this link would need. */
const SLOWEST_BYTES_PER_MS = 10;
const UNSTATED_ANSWER_BYTES = 500_000;

/** Our own server's answer that it will not do this, with its reason. */
export class Refusal extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string> | undefined;
  readonly choices: ErrorBody["error"]["choices"];

  constructor(status: number, { error }: ErrorBody) {
    super(error.message);
    this.status = status;
    this.code = error.code;
    this.fields = error.fields;
    this.choices = error.choices;
  }

  /** The same request would be refused later too. */
  get isFinal(): boolean {
    return this.status < 500 && ![401, 408, 429].includes(this.status);
  }
}

/** For `catch`: "there is no such thing" becomes null, and any other failure stays one. */
export function nullIfNotFound(error: unknown): null {
  if (error instanceof Refusal && error.code === "not_found") return null;
  throw error;
}

/** No answer came, or one that is not ours, such as a Wi-Fi login page. */
export class Unreachable extends Error {
  constructor(cause?: unknown) {
    super("The server could not be reached. Check your connection.", { cause });
  }
}

export type ApiRequest = {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  path: string;
  json?: unknown;
  bytes?: Uint8Array<ArrayBuffer>;
  headers?: Record<string, string>;
  timeoutMs?: number;
  signal?: AbortSignal;
};

export type Reply = { status: number; etag: string | null; body: unknown };

/** Gives an answer that fits `schema`, or throws `Refusal` or `Unreachable`. */
export async function send<Answer>(
  device: Device,
  request: ApiRequest,
  schema: z.ZodType<Answer>,
): Promise<Answer> {
  return answerIn(await replyTo(device, request), schema);
}

export function answerIn<Answer>(
  reply: Reply,
  schema: z.ZodType<Answer>,
): Answer {
  const answer = schema.safeParse(reply.body);
  if (!answer.success) throw new Unreachable(answer.error);
  return answer.data;
}

/** Throws unless the reply claims success. */
export async function replyTo(
  device: Device,
  request: ApiRequest,
): Promise<Reply> {
  const reply = await exchange(device, request);
  if (reply.status < 400) return reply;

  const refusal = errorBody.safeParse(reply.body);
  throw refusal.success
    ? new Refusal(reply.status, refusal.data)
    : new Unreachable();
}

async function exchange(device: Device, request: ApiRequest): Promise<Reply> {
  if (request.signal?.aborted) throw new Unreachable();

  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function allowTimeFor(jsonBytes: number): void {
    clearTimeout(timer);
    const travelMs = jsonBytes / SLOWEST_BYTES_PER_MS;
    timer = setTimeout(abort, (request.timeoutMs ?? TIMEOUT_MS) + travelMs);
  }

  request.signal?.addEventListener("abort", abort);
  try {
    const json =
      request.json === undefined ? undefined : JSON.stringify(request.json);
    allowTimeFor(json?.length ?? 0);
    const response = await device.fetch(device.serverUrl + request.path, {
      method: request.method,
      headers: {
        "content-type": request.bytes
          ? "application/octet-stream"
          : "application/json",
        ...request.headers,
      },
      body: request.bytes ?? json,
      signal: controller.signal,
    });
    const { status, headers } = response;
    allowTimeFor(
      Number(headers.get("content-length") ?? UNSTATED_ANSWER_BYTES),
    );
    const text = await response.text();
    const body: unknown = text === "" ? undefined : JSON.parse(text);
    return { status, etag: headers.get("etag"), body };
  } catch (error) {
    throw new Unreachable(error);
  } finally {
    clearTimeout(timer);
    request.signal?.removeEventListener("abort", abort);
  }
}
