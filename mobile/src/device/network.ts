import type { Unsubscribe } from "./system";

export type FetchRequest = {
  method: string;
  headers: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
  signal: AbortSignal;
};

export type FetchResponse = Pick<
  Response,
  "status" | "headers" | "text" | "body"
>;

/** It has no time-out of its own. */
export type Fetch = (
  url: string,
  request: FetchRequest,
) => Promise<FetchResponse>;

export type NetworkState = "offline" | "cellular" | "wifi";

export type Network = {
  state: () => Promise<NetworkState>;
  onChange: (listener: (state: NetworkState) => void) => Unsubscribe;
};
