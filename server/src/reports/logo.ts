import { buffer } from "node:stream/consumers";
import type { Org } from "../db/org";
import { Problem } from "../http/problem";
import type { MediaStore } from "../media/media-store";
import { shrinkPhoto } from "../media/shrink-photo";

const LOGO_EDGE_PIXELS = 900;

function logoKey(org: Org): string {
  return `org/${org.id}/logo`;
}

/** A JPEG, or undefined if the organization has no logo. */
export async function readLogo(
  store: MediaStore,
  org: Org,
): Promise<Buffer | undefined> {
  const file = await store.read(logoKey(org));
  return file && buffer(file);
}

export async function saveLogo(
  store: MediaStore,
  org: Org,
  picture: Uint8Array,
): Promise<Buffer> {
  const jpeg = await shrinkPhoto(picture, LOGO_EDGE_PIXELS);
  if (!jpeg)
    throw new Problem(
      "broken_rule",
      "Choose a PNG, JPEG or WebP picture as the logo.",
    );
  await store.write(logoKey(org), [jpeg]);
  announceLogo(org);
  return jpeg;
}

export async function removeLogo(store: MediaStore, org: Org): Promise<void> {
  await store.remove(logoKey(org));
  announceLogo(org);
}

function announceLogo(org: Org): void {
  org.announce({ entity: "organization", id: org.id, roles: ["admin"] });
}
