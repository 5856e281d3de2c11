// Starts SeaweedFS, whose `weed` must be on the PATH, for the length of the run.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { S3 } from "@aws-sdk/client-s3";
import { freePorts } from "../free-ports";

const BUCKET = "fieldwork";
/** With the SDK's back-off, these wait minutes for it to start. */
const START_ATTEMPTS = 20;

const AWS_VARIABLES = {
  AWS_ACCESS_KEY_ID: "test",
  AWS_SECRET_ACCESS_KEY: "a test secret",
  AWS_SESSION_TOKEN: "",
  AWS_PROFILE: "",
  AWS_REGION: "us-east-1",
  AWS_EC2_METADATA_DISABLED: "true",
};

/** Without these, it listens on the machine's address and reports to its makers. */
const KEEP_LOCAL = [
  "-ip=127.0.0.1",
  "-ip.bind=127.0.0.1",
  "-s3.ip.bind=127.0.0.1",
  "-master.telemetry=false",
];

const PORT_FLAGS = ["s3", "master", "volume", "filer"].flatMap((service) => [
  `-${service}.port`,
  `-${service}.port.grpc`,
]);

async function createBucket(endpoint) {
  const s3 = new S3({
    endpoint,
    forcePathStyle: true,
    maxAttempts: START_ATTEMPTS,
  });
  await s3.createBucket({ Bucket: BUCKET });
  // It takes buckets a moment before it takes files.
  await s3.putObject({ Bucket: BUCKET, Key: "ready", Body: "yes" });
  s3.destroy();
}

export default async function startSeaweed() {
  Object.assign(process.env, AWS_VARIABLES);
  const folder = await mkdtemp(path.join(tmpdir(), "fieldwork-seaweed-"));
  const ports = await freePorts(PORT_FLAGS.length);
  const weed = spawn(
    "weed",
    [
      `-logdir=${folder}`,
      "server",
      "-s3",
      ...KEEP_LOCAL,
      ...PORT_FLAGS.map((flag, index) => `${flag}=${ports[index]}`),
      "-s3.port.iceberg=0",
      "-master.peers=none",
      `-dir=${folder}`,
      `-s3.localSocket=${folder}/s3.sock`,
      `-filer.localSocket=${folder}/filer.sock`,
    ],
    { cwd: folder, stdio: "ignore" },
  );
  await once(weed, "spawn");
  const exited = once(weed, "exit");

  async function stop() {
    weed.kill("SIGKILL");
    await exited;
    await rm(folder, { recursive: true });
  }

  const endpoint = `http://127.0.0.1:${ports[0]}`;
  await createBucket(endpoint).catch(async (error) => {
    await stop();
    throw error;
  });
  Object.assign(process.env, {
    TEST_S3_BUCKET: BUCKET,
    TEST_S3_ENDPOINT: endpoint,
  });
  return stop;
}
