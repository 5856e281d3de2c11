import { name } from "@fieldwork/core/api/common";
import { templateRequest } from "@fieldwork/core/api/templates";
import { useState } from "react";
import { useSession } from "../../../account/session-context";
import { Unreachable } from "../../../api/http";
import { useToast } from "../../../ui/toast";
import { useAction } from "../../../ui/use-action";
import type { Editor } from "../edit/editor";

export type Errand = "save" | "publish" | "archive" | "restore";

type Sending = {
  send: (errand: Errand) => void;
  underWay: Errand | undefined;
  error: string | undefined;
  nameError: string | undefined;
};

/** What the editor asks of the server, one thing at a time. */
export function useSending(editor: Editor): Sending {
  const { device, sync } = useSession();
  const toast = useToast();
  const [latest, setLatest] = useState<Errand>();

  async function save(): Promise<void> {
    if ((await editor.save()) === "done") toast({ message: "Draft saved" });
  }

  async function publish(): Promise<void> {
    const { draft, base } = editor.state();
    if (!editor.check()) return;
    templateRequest.parse(draft);
    const confirmed = await device.dialogs.confirm({
      title: `Publish version ${(base?.current_version ?? 0) + 1}?`,
      message:
        "It goes to every phone in your team. Forms that were already started keep their version.",
      confirmLabel: "Publish",
    });
    if (confirmed && (await editor.publish()) === "done")
      toast({
        message: `Version ${editor.state().base?.current_version} is published`,
      });
  }

  async function archive(): Promise<void> {
    const confirmed = await device.dialogs.confirm({
      title: "Archive this template?",
      message:
        "Nobody can start it until it is restored. Its submissions stay.",
      confirmLabel: "Archive",
      destructive: true,
    });
    if (confirmed) await editor.setArchived(true);
  }

  const errands = {
    save,
    publish,
    archive,
    restore: () => editor.setArchived(false),
  };
  const action = useAction(async (errand: Errand) => {
    setLatest(errand);
    try {
      await errands[errand]();
    } catch (cause) {
      if (!(cause instanceof Unreachable && editor.state().unsaved))
        throw cause;
      throw new Error(`${cause.message} Your changes are kept on this phone.`, {
        cause,
      });
    }
    void sync.pull();
  });

  const { name: nameFault, ...faults } = action.fieldErrors;
  // Checked again, so that the error goes as soon as the name is put right.
  const nameError =
    nameFault &&
    name.safeParse(editor.state().draft.name).error?.issues[0]?.message;
  return {
    send: action.run,
    underWay: action.busy ? latest : undefined,
    error: nameError
      ? "Check the template's name."
      : (action.error ?? Object.values(faults)[0]),
    nameError,
  };
}
