import { errorBody, type ErrorBody } from "@fieldwork/core/api/errors";
import type { z } from "zod";
import type { Device } from "../device/device";

const TIMEOUT_MS = 10_000;

/** Our own server's answer that it will not do this, with its reason. */
export class Refusal extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string> | undefined;

  constructor(status: number, { error }: ErrorBody) {
    super(error.message);
    this.status = status;
    this.code = error.code;
    this.fields = error.fields;
  }

  /** The same request would be refused later too. */
  get isFinal(): boolean {
    return this.status < 500 && ![401, 408, 429].includes(this.status);
  }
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

/** Gives an answer that fits `schema`, or throws `Refusal` or `Unreachable`. */
export async function send<Answer>(
  device: Device,
  request: ApiRequest,
  schema: z.ZodType<Answer>,
): Promise<Answer> {
  const { status, body } = await exchange(device, request);
  if (status >= 400) {
    const refusal = errorBody.safeParse(body);
    throw refusal.success
      ? new Refusal(status, refusal.data)
      : new Unreachable();
  }

  const answer = schema.safeParse(body);
  if (!answer.success) throw new Unreachable(answer.error);
  return answer.data;
}

async function exchange(
  device: Device,
  request: ApiRequest,
): Promise<{ status: number; body: unknown }> {
  if (request.signal?.aborted) throw new Unreachable();

  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, request.timeoutMs ?? TIMEOUT_MS);
  request.signal?.addEventListener("abort", abort);
  try {
    const response = await device.fetch(device.serverUrl + request.path, {
      method: request.method,
      headers: {
        "content-type": request.bytes
          ? "application/octet-stream"
          : "application/json",
        ...request.headers,
      },
      body: request.bytes ?? JSON.stringify(request.json),
      signal: controller.signal,
    });
    return { status: response.status, body: JSON.parse(await response.text()) };
  } catch (error) {
    throw new Unreachable(error);
  } finally {
    clearTimeout(timer);
    request.signal?.removeEventListener("abort", abort);
  }
}
