// The phone's tests cannot import the server, so they fork this file. It
// writes each mail to a file named for its recipient, in the folder it is given.
import { appendFileSync } from "node:fs";
import path from "node:path";
import { sendNoticesJob } from "../src/notices/send-job";
import { startTestServer } from "./test-server";

const mailFolder = process.argv[2];

const server = await startTestServer({
  onMail({ recipient, subject, text, attachments }) {
    const mail = {
      subject,
      text,
      attachments: attachments.map(({ filename }) => ({ filename })),
    };
    appendFileSync(
      path.join(mailFolder, recipient),
      `${JSON.stringify(mail)}\n`,
    );
  },
});

// The server mails its notices once a minute, and no test can wait that long.
const hurrying = setInterval(
  () => Promise.allSettled([sendNoticesJob.run(server.parts)]),
  500,
);

process.once("disconnect", async () => {
  clearInterval(hurrying);
  process.stderr.write(
    server.logLines.filter((line) => line.includes("request failed")).join(""),
  );
  await server.stop();
});
process.send({ url: server.url });
