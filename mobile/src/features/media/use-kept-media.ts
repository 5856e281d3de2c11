import { useSession } from "../../account/session-context";
import { keepMedia, listMedia, type Captured } from "../../store/media";
import { useStored } from "../../store/use-stored";

type KeptMedia = {
  /** By media id. A correction's files may still be on their way from the server. */
  uris: Record<string, string>;
  /** Gives the new file's id, once `uris` has it. */
  keep: (file: Captured) => Promise<string>;
};

/** The files on this phone that belong to one submission, or to another owner. */
export function useKeptMedia(ownerId: string): KeptMedia {
  const session = useSession();
  const stored = useStored(["media"], ["media-uris", ownerId], async (sql) => {
    const uris: Record<string, string> = {};
    for (const { id, path } of await listMedia(sql, ownerId)) {
      if (path) uris[id] = session.device.files.uriOf(path);
    }
    return uris;
  });

  async function keep(file: Captured): Promise<string> {
    const id = await keepMedia(session, ownerId, file);
    await stored.refetch();
    return id;
  }

  return { uris: stored.data ?? {}, keep };
}
