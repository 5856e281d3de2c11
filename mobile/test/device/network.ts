import { server } from "../server";

/** Real HTTP to the test server, over a connection that a test can change. */
export function testNetwork() {
  const listeners = new Set();
  const address = `phone-${Math.random()}`;
  let state = "wifi";
  let signal = new AbortController();
  let interceptor = null;

  function reachServer(url, request) {
    return server.fetch(url, {
      ...request,
      headers: { ...request.headers, "x-forwarded-for": address },
      signal: AbortSignal.any([request.signal, signal.signal]),
    });
  }

  const control = {
    /** Such as "GET /templates", for each request that left the phone. */
    requests: [],
    /** "offline", "cellular" or "wifi". Going offline cuts what is under way. */
    become(next) {
      state = next;
      if (state === "offline") {
        signal.abort();
        signal = new AbortController();
      }
      listeners.forEach((listener) => listener(state));
    },
    /** `handle({ method, path, ... }, pass)` answers in the server's place, or calls `pass()`. */
    intercept(handle) {
      interceptor = handle;
    },
    answerEverythingWith(status, text) {
      control.intercept(async () => ({
        status,
        headers: new Map(),
        body: null,
        text: async () => text,
      }));
    },
  };

  async function fetch(url, request) {
    if (state === "offline") throw new TypeError("Network request failed");
    const path = url.slice(server.url.length);
    control.requests.push(`${request.method} ${path}`);

    const pass = (changes) => reachServer(url, { ...request, ...changes });
    return interceptor ? interceptor({ ...request, path }, pass) : pass({});
  }

  const network = {
    state: async () => state,
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return { control, parts: { serverUrl: server.url, fetch, network } };
}
