import { setTimeout as pause } from "node:timers/promises";

/** Metro may have the whole app to bundle, on a busy machine. */
const BUNDLE_TIMEOUT_MS = 360_000;
const STEP_TIMEOUT_MS = 60_000;
const POLL_MS = 50;

/**
 * Opens the preview as a phone with nothing on it.
 * `preview` has the page's `url`, and `output()`, which is what `npm run dev` printed.
 */
export async function openPhone(
  browser,
  preview,
  { stepTimeoutMs = STEP_TIMEOUT_MS } = {},
) {
  const page = await browser.newPage({
    viewport: { width: 900, height: 900 },
    deviceScaleFactor: 2,
    locale: "en-GB",
    timezoneId: "Europe/London",
  });
  page.setDefaultTimeout(stepTimeoutMs);
  const crashes = [];
  page.on("pageerror", (error) => crashes.push(error.message));

  const frame = page.locator("iframe[name=phone]");
  const app = frame.contentFrame();

  /** Screens out of view stay in the page, hidden or inert, and a sheet comes after what it covers. */
  const topmost = (locator) =>
    locator.and(app.locator(":visible:not([inert] *)")).last();

  function codesSentTo(email) {
    return preview
      .output()
      .split("\n")
      .filter(
        (line) =>
          line.startsWith(`Mail to ${email}:`) && line.includes("sign-in code"),
      )
      .map((line) => line.split(":")[1].match(/\d{6}/)[0]);
  }

  const phone = {
    page,
    app,
    /** The messages of errors that nothing caught. */
    crashes,
    /** Starts the app afresh, on a link such as "/tasks". What it stored stays. */
    async open(link = "/") {
      const timeout = BUNDLE_TIMEOUT_MS;
      await page.goto(preview.url + link, { timeout });
      await topmost(app.getByRole("heading")).waitFor({ timeout });
    },
    /** Finds by label or by text: a whole string, or a pattern. */
    find: (name) =>
      topmost(
        app
          .getByLabel(name, { exact: true })
          .or(app.getByText(name, { exact: true })),
      ),
    /** All that a screen reader would find, as text. */
    contents: () => app.locator("body").ariaSnapshot(),
    see: (name) => phone.find(name).waitFor(),
    tap: (name) => phone.find(name).click(),
    /** Presses a button of the system's dialog. */
    answer: (name) =>
      app.getByRole("alertdialog").getByRole("button", { name }).click(),
    type: (label, text) =>
      topmost(app.getByRole("textbox", { name: label })).fill(text),
    /** Sets the panel, as in `{ network: "offline", camera: "denied" }`. */
    async set(conditions) {
      for (const [name, value] of Object.entries(conditions))
        await page.locator(`input[name=${name}][value=${value}]`).check();
    },
    /** Asks for a code, and types the one that was printed. */
    async signIn(email) {
      const earlier = codesSentTo(email).length;
      await phone.type("E-mail address", email);
      await phone.tap("Send code");
      await phone.see("Check your e-mail");
      while (codesSentTo(email).length === earlier) await pause(POLL_MS);
      await phone.type("Code", codesSentTo(email).at(-1));
      await phone.tap("Sign in");
      await phone.find("Check your e-mail").waitFor({ state: "detached" });
    },
    /** "light" or "dark". */
    setTheme: (colorScheme) => page.emulateMedia({ colorScheme }),
    /** Writes the phone's screen alone: 390 by 844 points, at two pixels a point. */
    screenshot: (path) =>
      frame.screenshot({
        path,
        style: "iframe { border-radius: 0 !important }",
      }),
  };

  await phone.open();
  return phone;
}
