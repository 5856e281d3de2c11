import { server } from "../server";

/** An answer for `intercept` to give. An object is sent as JSON. */
export function reply(status, body) {
  const text = typeof body === "string" ? body : JSON.stringify(body);
  return {
    status,
    headers: new Map(),
    body: null,
    text: async () => text,
    arrayBuffer: async () => Buffer.from(text),
  };
}

export function cutOff() {
  throw new TypeError("Network request failed");
}

/** Real HTTP to the test server, over a connection that a test can change. */
export function testNetwork(serverUrl = server.url) {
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
    /** The same, for requests that start like this, such as "PUT /media". */
    interceptOnly(start, handle) {
      control.intercept(async (request, pass) =>
        `${request.method} ${request.path}`.startsWith(start)
          ? handle(request, pass)
          : pass(),
      );
    },
    interceptOnce(start, handle) {
      control.interceptOnly(start, (request, pass) => {
        control.intercept(null);
        return handle(request, pass);
      });
    },
    answerEverythingWith(status, text) {
      control.intercept(async () => reply(status, text));
    },
    requestsLike: (start) =>
      control.requests.filter((line) => line.startsWith(start)),
  };

  async function fetch(url, request) {
    if (state === "offline") cutOff();
    const path = url.slice(serverUrl.length);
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
  return { control, parts: { serverUrl, fetch, network } };
}
