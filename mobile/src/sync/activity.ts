import { atom } from "jotai/vanilla";

// Read these from `sync.atoms`.

export const isSyncingAtom = atom(false);

/** The file on its way, and how much of it the server has. */
export const uploadAtom = atom<{ mediaId: string; sentBytes: number } | null>(
  null,
);
