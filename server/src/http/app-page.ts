import { appLink } from "@fieldwork/core/api/links";
import type { Context } from "hono";
import { html } from "hono/html";

/** `path` is a route of the phone app. */
type AppPage = { title: string; text: string; path: string };

/**
 * Mail programs do not follow an app's own scheme, so a mail links to a page
 * like this. It reads nothing from the database: a forwarded link reveals nothing.
 */
export function appPage(
  c: Context,
  { title, text, path }: AppPage,
): Response | Promise<Response> {
  c.header(
    "content-security-policy",
    "default-src 'none'; style-src 'unsafe-inline'",
  );
  return c.html(
    html`<!doctype html>
      <html lang="en">
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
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
        <h1>${title}</h1>
        <p>${text}</p>
        <a href="${appLink(path)}">Open Fieldwork</a>
        <p>
          If nothing opens, install the app on this phone first. Whoever invited
          you can tell you where to get it.
        </p>
      </html>`,
  );
}
