import type { ActionSummary } from "@fieldwork/core/api/actions";
import type { MediaItem } from "@fieldwork/core/api/media";
import type { ReactNode } from "react";
import { Fact, Heading, Panel } from "../../ui/panel";
import { Text } from "../../ui/text";
import { useKeptMedia } from "../media/use-kept-media";
import { Files, FilesProvider } from "../submissions/answers/files";
import { viewableFile } from "../submissions/detail/received-files";

type Props = {
  action: ActionSummary;
  /** The server's links, for photos that are not on this phone. */
  linked: MediaItem[];
};

export function FindingPanel({ action, linked }: Props): ReactNode {
  const { uris } = useKeptMedia(action.submission_id);
  const onPhone = Object.entries(uris).map(
    ([id, uri]) => ({ id, uri, kind: "photo" }) as const,
  );
  return (
    <>
      <Heading>What was found</Heading>
      <Panel>
        <Fact label={action.question} value={action.answer || "No answer"} />
        {action.note ? <Text selectable>{action.note}</Text> : null}
        <FilesProvider media={[...linked.map(viewableFile), ...onPhone]}>
          <Files label={action.question} kind="photo" ids={action.photo_ids} />
        </FilesProvider>
      </Panel>
    </>
  );
}
