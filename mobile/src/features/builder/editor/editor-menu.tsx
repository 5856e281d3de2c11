import { nameOfCopy } from "@fieldwork/core/api/templates";
import { counted } from "@fieldwork/core/wording";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useDevice } from "../../../runtime-context";
import { IconButton } from "../../../ui/icon-button";
import type { LinkRowProps } from "../../../ui/link-row";
import { Menu } from "../../../ui/menu";
import { goBack } from "../../../ui/screen";
import type { Editor, EditorState } from "../edit/editor";
import { useStartTemplate } from "../use-start-template";
import type { Errand } from "./use-sending";

type Props = {
  editor: Editor;
  state: EditorState;
  send: (errand: Errand) => void;
};

export function EditorMenu({
  editor,
  state: { id, draft, base, unsaved },
  send,
}: Props): ReactNode {
  const { dialogs } = useDevice();
  const start = useStartTemplate();

  async function discard(): Promise<void> {
    const confirmed = await dialogs.confirm({
      title: "Discard your changes?",
      message: base
        ? "The template goes back to its last saved draft."
        : "This template was never saved, so all of it goes.",
      confirmLabel: "Discard",
      destructive: true,
    });
    if (!confirmed) return;
    editor.discard();
    if (!base) goBack();
  }

  const items: LinkRowProps[] = [
    {
      icon: "content-copy",
      label: "Make a copy",
      onPress: () => start({ ...draft, name: nameOfCopy(draft.name) }),
    },
  ];
  if (base?.current_version) {
    items.push({
      icon: "history",
      label: "Versions",
      detail: `${counted(base.current_version, "version")} published`,
      onPress: () => router.push(`/templates/${id}/versions`),
    });
  }
  if (base?.state === "archived") {
    items.push({
      icon: "archive-arrow-up-outline",
      label: "Restore",
      onPress: () => send("restore"),
    });
  } else if (base) {
    items.push({
      icon: "archive-outline",
      label: "Archive",
      onPress: () => send("archive"),
    });
  }
  if (unsaved) {
    items.push({
      icon: "delete-outline",
      label: "Discard changes",
      destructive: true,
      onPress: () => void discard(),
    });
  }

  return (
    <>
      <IconButton
        onHolder
        icon="eye-outline"
        label="Preview"
        onPress={() => router.push(`/templates/${id}/preview`)}
      />
      <Menu onHolder label="Template actions" items={items} />
    </>
  );
}
