import path from "node:path";
import { setImmediate as nextTurn } from "node:timers/promises";
import {
  cleanup,
  fireEvent,
  screen,
  waitFor,
} from "@testing-library/react-native";
import { getMockContext, renderRouter } from "expo-router/testing-library";
import { RuntimeProvider } from "../src/runtime-context";
import { phoneOf, stopAllPhones } from "./phone";

const ROUTES = path.join(__dirname, "../src/app");

// On a cold cache, loading a route takes longer than a test waits for a screen.
const routes = getMockContext(ROUTES);
routes.keys().forEach((route) => routes(route));

// That can hold the event loop so long that the server closes an idle
// connection. A whole turn of the loop lets fetch notice before it uses one.
beforeAll(async () => {
  await nextTurn();
  await nextTurn();
});

afterEach(async () => {
  await cleanup();
  await stopAllPhones();
});

/** Starts the app with its real routes, at a link if one is given. One phone shows at a time. */
export async function launch(phone, link = "/") {
  await cleanup();
  await phone.start();
  const { runtime } = phone;
  const rendering = renderRouter(ROUTES, {
    initialUrl: link,
    wrapper: ({ children }) => (
      <RuntimeProvider runtime={runtime}>{children}</RuntimeProvider>
    ),
  });
  jest.useRealTimers();
  await rendering;
  return phone;
}

export async function launchAs(person, link?, options?) {
  return launch(await phoneOf(person, options), link);
}

/** A failure lists the texts on screen, which is shorter to read than the whole tree. */
const listingTexts = {
  onTimeout(error) {
    const texts = screen
      .queryAllByText(/./)
      .map(({ children }) =>
        children.filter((child) => typeof child === "string").join(""),
      );
    return new Error(
      `${error.message.split("\n")[0]}\nOn screen: ${texts.join(" | ")}`,
    );
  },
};

export function see(text) {
  return waitFor(() => screen.getByText(text), listingTexts);
}

/** Waits for an enabled control with this name, and presses it. A list's tag needs a pattern. */
export async function tap(name, role = /^(button|tab|radio|checkbox|switch)$/) {
  await fireEvent.press(
    await waitFor(
      () => screen.getByRole(role, { name, disabled: false }),
      listingTexts,
    ),
  );
}

export async function type(label, text) {
  await fireEvent.changeText(
    await waitFor(() => screen.getByLabelText(label), listingTexts),
    text,
  );
}
