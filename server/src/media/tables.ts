import type { DeclaredMedia } from "@fieldwork/core/api/media";

export type MediaRow = DeclaredMedia & {
  org_id: string;
  submission_id: string;
  /** The only member who may send its bytes. */
  uploader_id: string;
  /** Reaches `bytes` only once the whole file is checked and stored. */
  received_bytes: number;
  /** Set from the first part until the sweep has made sure that none is left. */
  last_part_at: string | null;
};

export type MediaTables = { media: MediaRow };
