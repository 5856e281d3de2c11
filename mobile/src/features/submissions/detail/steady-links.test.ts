import { MINUTE_MS } from "@fieldwork/core/calendar";
import { expect, test } from "vitest";
import { withSteadyLinks } from "./steady-links";

function readWith(url, upload_state = "uploaded") {
  return { media: [{ id: "video", url, upload_state }], earlier_media: [] };
}

test("a young link stays, while the rest of the file's news is taken", () => {
  const shown = withSteadyLinks(readWith("first", "pending"), undefined, 0);

  expect(withSteadyLinks(readWith("second"), shown, MINUTE_MS).media).toEqual([
    { id: "video", url: "first", upload_state: "uploaded" },
  ]);
});

test("a link is replaced before it expires, however often it was kept", () => {
  const first = withSteadyLinks(readWith("first"), undefined, 0);
  const second = withSteadyLinks(readWith("second"), first, 5 * MINUTE_MS);

  const third = withSteadyLinks(readWith("third"), second, 10 * MINUTE_MS);

  expect(third.media[0].url).toBe("third");
});
