import type { Network } from "@fieldwork/mobile/src/device/network";
import { onConditionChange, readConditions } from "../preview/conditions";

export const network: Network = {
  state: async () => readConditions().network,
  onChange: (listener) => onConditionChange("network", listener),
};

// Going offline also cuts the requests and streams that are under way.
let connection = new AbortController();
network.onChange((state) => {
  if (state !== "offline") return;
  connection.abort(new TypeError("The network connection was lost."));
  connection = new AbortController();
});

export async function fetchOverNetwork(
  url: string,
  request: RequestInit = {},
): Promise<Response> {
  if (readConditions().network === "offline")
    throw new TypeError("The phone is offline.");

  const signal = request.signal
    ? AbortSignal.any([request.signal, connection.signal])
    : connection.signal;
  return fetch(url, { ...request, signal });
}

export async function downloadBlob(url: string): Promise<Blob> {
  const response = await fetchOverNetwork(url);
  if (!response.ok)
    throw new Error(`The download failed with status ${response.status}.`);
  return response.blob();
}
