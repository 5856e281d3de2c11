import { expect, test, vi } from "vitest";
import { download } from "../../../core/test/submissions";
import {
  DAY_MS,
  newEmail,
  ok,
  refusalOf,
  serverForFile,
} from "../../test/harness";
import { sceneWith, storeCopies, TEXT } from "../../test/reports";

const server = await serverForFile();

const MAIL_WAIT_MS = 20_000;

function mailTo(address) {
  return vi.waitUntil(() => server.mailsTo(address)[0], MAIL_WAIT_MS);
}

test("each address gets the report attached, with the message, and replies go to the sender", async () => {
  const scene = await sceneWith(server, [TEXT]);
  const report = await scene.report("rtf");
  const to = [newEmail(), newEmail()];

  await ok(
    scene.fran.post(`/reports/${report.id}/email`, {
      to,
      message: "As promised.",
    }),
  );
  const [first, second] = await Promise.all(to.map(mailTo));

  expect(Buffer.from(first.attachments[0].content)).toEqual(
    await download(server, report.url),
  );
  expect(second.text).toContain("As promised.");
  expect(second.replyTo).toMatchObject([{ address: scene.fran.email }]);
});

test("a report above 10 MB goes as a link that still works 89 days later", async () => {
  const scene = await sceneWith(server, [TEXT]);
  await storeCopies(
    server,
    await scene.submit({ text: "x".repeat(10_000) }),
    1_050,
  );
  const report = await scene.report("csv");
  const client = newEmail();

  await ok(scene.fran.post(`/reports/${report.id}/email`, { to: [client] }));
  const { text, attachments } = await mailTo(client);
  server.clock.aheadMs = 89 * DAY_MS;

  expect(attachments).toEqual([]);
  expect((await download(server, text.match(/http\S+/)[0])).length).toBe(
    report.bytes,
  );
});

test("another organization cannot mail a report", async () => {
  const { id } = await (await sceneWith(server, [TEXT])).report("csv");
  const stranger = await server.founder();

  const reply = await stranger.post(`/reports/${id}/email`, {
    to: [stranger.email],
  });

  expect(refusalOf(reply)).toBe("404 not_found");
});

test("a member mails reports to at most 200 addresses a day", async () => {
  const scene = await sceneWith(server, [TEXT]);
  const { id } = await scene.report("csv");
  const mail = (length) =>
    scene.fran.post(`/reports/${id}/email`, {
      to: Array.from({ length }, () => newEmail()),
    });

  await Promise.all(Array.from({ length: 10 }, () => ok(mail(20))));

  expect(refusalOf(await mail(1))).toBe("429 too_many_requests");
});
