import { useSession } from "../account/session-context";
import { getMedia } from "./media";
import { useStored } from "./use-stored";

/** Undefined while it is looked up, and null while the file is not on this phone. */
export function useMediaUri(id: string): string | null | undefined {
  const { files } = useSession().device;
  return useStored(["media"], ["media-uri", id], async (sql) => {
    const media = await getMedia(sql, id);
    return media?.path ? files.uriOf(media.path) : null;
  }).data;
}
