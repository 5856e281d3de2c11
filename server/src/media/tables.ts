import type { DeclaredMedia } from "@fieldwork/core/api/media";

export type MediaRow = DeclaredMedia & {
  org_id: string;
  submission_id: string;
  /** The only member who may send its bytes. */
  uploader_id: string;
  /** Reaches `bytes` only once the whole file is checked and stored. */
  received_bytes: number;
};

export type MediaTables = { media: MediaRow };
