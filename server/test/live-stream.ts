import { onTestFinished } from "vitest";

/** Opens a member's stream, and gathers what comes. */
export async function listenAt(url, member) {
  const hangUp = new AbortController();
  onTestFinished(() => hangUp.abort());
  const response = await fetch(`${url}/events`, {
    headers: { authorization: `Bearer ${member.signIn.access_token}` },
    signal: hangUp.signal,
  });
  const stream = {
    text: "",
    isOpen: true,
    idsOf: (entity) =>
      [...stream.text.matchAll(/^data: (.*)\n\n/gm)]
        .map(([, data]) => JSON.parse(data))
        .filter((event) => event.entity === entity)
        .map((event) => event.id),
  };
  void response.body
    .pipeThrough(new TextDecoderStream())
    .pipeTo(new WritableStream({ write: (text) => void (stream.text += text) }))
    .then(
      () => (stream.isOpen = false),
      () => {},
    );
  return stream;
}
