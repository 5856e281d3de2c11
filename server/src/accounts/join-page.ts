import { idParam } from "@fieldwork/core/api/common";
import { APP_SCHEME } from "@fieldwork/core/api/links";
import { Hono } from "hono";
import { html } from "hono/html";
import type { PublicEnv } from "../http/env";
import { validate } from "../http/validate";

export const joinPageRoutes = new Hono<PublicEnv>();

// Mail programs do not follow an app's own scheme, so the mail links here.
// The page reads nothing from the database: a forwarded link reveals nothing.
joinPageRoutes.get("/join/:id", validate("param", idParam), (c) => {
  c.header(
    "content-security-policy",
    "default-src 'none'; style-src 'unsafe-inline'",
  );
  return c.html(
    html`<!doctype html>
      <html lang="en">
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Join your team on Fieldwork</title>
        <style>
          body {
            font:
              18px/1.5 system-ui,
              sans-serif;
            max-width: 26em;
            margin: 3em auto;
            padding: 0 1em;
          }
          a {
            display: block;
            padding: 0.9em;
            border-radius: 6px;
            text-align: center;
            font-weight: bold;
            text-decoration: none;
            background: #0b5d3b;
            color: #fff;
          }
        </style>
        <h1>Join your team on Fieldwork</h1>
        <p>
          Open the app, and sign in with the e-mail address that got the
          invitation.
        </p>
        <a href="${APP_SCHEME}://join/${c.req.valid("param").id}"
          >Open Fieldwork</a
        >
        <p>
          If nothing opens, install the app on this phone first. Whoever invited
          you can tell you where to get it.
        </p>
      </html>`,
  );
});
