// Steps that send submissions and their files over HTTP, as a phone would.
import { createHash, randomBytes, randomUUID } from "node:crypto";
import { ok } from "./people";

const SMALLEST_JPEG = Buffer.from(
  "/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAGAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAX/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFAEBAAAAAAAAAAAAAAAAAAAABv/EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/ALgAYXP/2Q==",
  "base64",
);

/** A file to declare and upload. Its `id` goes into the answer or remark. */
export function newFile(
  field_key,
  content,
  kind = "photo",
  mime = "image/jpeg",
) {
  const sha256 = createHash("sha256").update(content).digest("hex");
  return {
    id: randomUUID(),
    field_key,
    kind,
    mime,
    bytes: content.length,
    sha256,
    content,
  };
}

/** A real JPEG, made unique and as large as asked by bytes after its end. */
export function newPhoto(field_key, bytes = 2_000) {
  const padding = randomBytes(bytes - SMALLEST_JPEG.length);
  return newFile(field_key, Buffer.concat([SMALLEST_JPEG, padding]));
}

/** A first revision's request. `files` become its `media`; other details replace its own. */
export function revisionOf(version, values, { files = [], ...details } = {}) {
  return {
    revision: 1,
    template_version_id: version.id,
    values,
    media: files.map(({ content, ...declared }) => declared),
    started_at: new Date(Date.now() - 120_000).toISOString(),
    submitted_at: new Date().toISOString(),
    duration_s: 120,
    ...details,
  };
}

/** Sends the answers alone, under `id` or a new one. Answers with the reply. */
export function send(
  operator,
  version,
  values,
  { id = randomUUID(), ...details } = {},
) {
  return operator.put(
    `/submissions/${id}`,
    revisionOf(version, values, details),
  );
}

export function upload(operator, file) {
  return operator.put(`/media/${file.id}`, file.content);
}

/** Sends the answers, then uploads all the `files`. Answers with the receipt. */
export async function submit(operator, version, values, details = {}) {
  const receipt = await ok(send(operator, version, values, details));
  for (const file of details.files ?? []) await ok(upload(operator, file));
  return receipt;
}

export function approve(supervisor, { id, revision }, details = {}) {
  return supervisor.post(`/submissions/${id}/approve`, {
    revision,
    ...details,
  });
}

export function sendBack(
  supervisor,
  { id, revision },
  comment = "Check again",
) {
  return supervisor.post(`/submissions/${id}/return`, { revision, comment });
}

export function read(member, { id }) {
  return ok(member.get(`/submissions/${id}`));
}

/** The bytes behind a signed link. */
export async function download(server, url) {
  return Buffer.from(await (await server.fetch(url)).arrayBuffer());
}
