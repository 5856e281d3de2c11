// People who use the API over HTTP. The server's tests and the phone's tests
// both set their scenes with these.

let addresses = 0;

/** An address that no other test uses. */
export function newEmail(name = "someone") {
  addresses += 1;
  return `${name}.${addresses}.${Math.random().toString(36).slice(2)}@example.com`;
}

/** The body of a reply that a test's set-up needs to succeed. */
export async function ok(request) {
  const { status, body } = await request;
  if (status >= 300)
    throw new Error(`Set-up failed with ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** `server` has a `url`, a `fetch`, and `mailsTo(email)`, which lists mail received. */
export function peopleOf(server) {
  /** Each method answers `{ status, headers, body }`. Bytes are sent as they are. */
  function client(token?) {
    // Test servers trust one proxy, so each client has a network limit of its own.
    const network = `client-${Math.random()}`;

    async function send(method, path, body?, headers = {}) {
      const isBytes = ArrayBuffer.isView(body);
      const response = await server.fetch(server.url + path, {
        method,
        headers: {
          "x-forwarded-for": network,
          ...(token && { authorization: `Bearer ${token}` }),
          ...(!isBytes && { "content-type": "application/json" }),
          ...headers,
        },
        body: isBytes ? body : JSON.stringify(body),
      });
      const text = await response.text();
      const isJson = response.headers.get("content-type")?.includes("json");
      return {
        status: response.status,
        headers: response.headers,
        body: isJson ? JSON.parse(text) : text,
      };
    }

    return {
      send,
      get: (path, headers?) => send("GET", path, undefined, headers),
      post: (path, body?, headers?) => send("POST", path, body, headers),
      put: (path, body?, headers?) => send("PUT", path, body, headers),
      patch: (path, body?) => send("PATCH", path, body),
      delete: (path) => send("DELETE", path),
    };
  }

  /** A member's own fields, their `signIn`, and a client that carries their token. */
  function person(signIn) {
    return { ...signIn.member, signIn, ...client(signIn.access_token) };
  }

  function lastCode(email) {
    const mail = server
      .mailsTo(email)
      .findLast(({ subject }) => subject.includes("sign-in code"));
    return mail.subject.match(/\d{6}/)[0];
  }

  async function askForCode(email) {
    await ok(client().post("/auth/code", { email }));
    return lastCode(email);
  }

  function redeem(email, code) {
    return client().post("/auth/verify", { email, code });
  }

  async function verify(email) {
    return redeem(email, await askForCode(email));
  }

  function refresh({ refresh_token }) {
    return client().post("/auth/refresh", { refresh_token });
  }

  /** Founds a new organization. Its founder has all four roles. */
  async function founder({ email = newEmail("founder"), ...details } = {}) {
    const { signup_token } = await ok(verify(email));
    const founding = {
      signup_token,
      name: "Acme Safety",
      display_name: "Fran Founder",
      time_zone: "Europe/Rome",
      ...details,
    };
    return person(await ok(client().post("/organizations", founding)));
  }

  /** Invites someone, who joins. */
  async function colleague(
    admin,
    roles,
    { email = newEmail(roles[0]), display_name = "Sam Colleague" } = {},
  ) {
    const invitation = await ok(admin.post("/invitations", { email, roles }));
    const { signup_token } = await ok(verify(email));
    return person(
      await ok(
        client().post(`/invitations/${invitation.id}/accept`, {
          signup_token,
          display_name,
        }),
      ),
    );
  }

  return {
    client,
    person,
    lastCode,
    askForCode,
    redeem,
    verify,
    refresh,
    founder,
    colleague,
  };
}

/** Creates and publishes a template. Answers with its version. */
export async function publish(designer, fields, details = {}) {
  const template = await ok(
    designer.post("/templates", {
      name: "Site check",
      kind: "inspection",
      fields,
      ...details,
    }),
  );
  return ok(designer.post(`/templates/${template.id}/publish`));
}
