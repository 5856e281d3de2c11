import { publishProblems } from "@fieldwork/core/form/publish-check";
import { hasRole } from "@fieldwork/core/workflow/roles";
import { useQuery } from "@tanstack/react-query";
import { Redirect, useIsFocused, useLocalSearchParams } from "expo-router";
import { useMemo, useSyncExternalStore, type ReactNode } from "react";
import { useSession } from "../../../account/session-context";
import { Loaded } from "../../../ui/loaded";
import { Screen } from "../../../ui/screen";
import { useAfterPause } from "../../../ui/use-after-pause";
import { openEditor, type Editor, type EditorState } from "../edit/editor";

/** The screens of one template share one editor, which lasts until the last of them closes. */
export function WithEditor({
  children,
}: {
  children: (editor: Editor) => ReactNode;
}): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const session = useSession();
  const opening = useQuery({
    queryKey: ["editor", id],
    queryFn: () => openEditor(session, id),
    staleTime: "static",
    gcTime: 0,
  });

  if (!hasRole(session.member, "designer")) return <Redirect href="/" />;
  if (opening.data) return children(opening.data);
  return (
    <Screen title="Template">
      <Loaded query={opening}>{children}</Loaded>
    </Screen>
  );
}

const notListening = (): (() => void) => () => undefined;

/** A screen that lies under another does not follow each keystroke made there. */
export function useEditorState(editor: Editor): EditorState {
  return useSyncExternalStore(
    useIsFocused() ? editor.subscribe : notListening,
    editor.state,
  );
}

/** By field key. There are none until publishing has been tried, since a draft starts half-built. */
export function useProblems({
  draft,
  base,
  showsProblems,
}: EditorState): Map<string, string> {
  const fields = useAfterPause(draft.fields);
  return useMemo(
    () =>
      new Map(
        showsProblems
          ? Object.entries(publishProblems(fields, base?.published_keys))
          : [],
      ),
    [showsProblems, fields, base],
  );
}
