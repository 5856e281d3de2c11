import { router, useFocusEffect } from "expo-router";
import { useAtomValue } from "jotai";
import { useCallback, useState, type ReactNode } from "react";
import { useSession } from "../../account/session-context";
import type { Question } from "../../device/system";
import { useRuntime } from "../../runtime-context";
import type { LinkRowProps } from "../../ui/link-row";
import { Menu } from "../../ui/menu";
import { goBack } from "../../ui/screen";
import { useToast } from "../../ui/toast";
import { useAskBeforeLeaving } from "../../ui/unsaved";
import { useAction, useConfirmedAction } from "../../ui/use-action";
import { useAddToHomeScreen } from "../shortcuts/use-add-to-home-screen";
import { useSites } from "../sites/use-sites";
import { discardQuestion } from "./discard-question";
import { DraftNotices } from "./draft-notices";
import { FormFill } from "./form-fill";
import { SiteQuestion } from "./site-question";
import type { OpenForm } from "./sitting/opening";
import { openSitting } from "./sitting/sitting";

const WITHOUT_POSITION: Question = {
  title: "Submit without waiting for the position?",
  message: "It is still being found, and cannot be added afterwards.",
  confirmLabel: "Submit",
};

/** A form that is filled in for real: it saves itself, and is submitted to the outbox. */
export function DraftForm({ form }: { form: OpenForm }): ReactNode {
  const { draft, version } = form;
  const session = useSession();
  const { dialogs, network } = session.device;
  const { atoms } = useRuntime();
  const toast = useToast();
  const sites = useSites().data ?? [];
  const [sitting] = useState(() => openSitting(session, atoms, form));
  const [closed, setClosed] = useState(false);
  const saveFailure = useAtomValue(sitting.saveFailure);
  const allowLeaving = useAskBeforeLeaving(saveFailure !== undefined);
  useFocusEffect(
    useCallback(
      () => sitting.enter(() => router.replace(`/drafts/${draft.id}`)),
      [sitting, draft.id],
    ),
  );

  function close(message: string): void {
    setClosed(true);
    toast({ message });
    allowLeaving();
    goBack();
  }

  const submit = useAction(async () => {
    if (
      sitting.filling.locators.isAnySearching() &&
      !(await dialogs.confirm(WITHOUT_POSITION))
    )
      return;
    await sitting.submit();
    const offline = (await network.state()) === "offline";
    close(
      offline
        ? "Submitted. It will be sent when you are back online."
        : "Submitted.",
    );
  });
  const save = useAction(async () => {
    if (await sitting.save()) close("Draft saved.");
  });
  const discard = useConfirmedAction(discardQuestion(draft), async () => {
    await sitting.discard();
    close("Draft discarded.");
  });
  const homeScreen = useAddToHomeScreen({
    id: draft.templateId,
    name: draft.templateName,
  });

  const menuItems: LinkRowProps[] = [
    {
      icon: "content-save-outline",
      label: "Save and close",
      detail: "Carry on later, from Home.",
      onPress: save.run,
    },
    homeScreen.menuItem,
    {
      icon: "trash-can-outline",
      label: "Discard",
      destructive: true,
      onPress: discard.run,
    },
  ];

  return (
    <FormFill
      title={draft.templateName}
      subtitle={`Version ${version.version} · ${saveFailure ? "Not saved" : "Saves as you go"}`}
      menu={
        <>
          <Menu label="Form menu" onHolder items={menuItems} />
          {homeScreen.sheet}
        </>
      }
      preface={
        <>
          <DraftNotices draft={draft} />
          {/* A task says where it is done. */}
          {!draft.taskId && <SiteQuestion sites={sites} sitting={sitting} />}
        </>
      }
      filling={sitting.filling}
      failure={
        submit.error ??
        discard.error ??
        (saveFailure && `Your latest answers are not saved. ${saveFailure}`)
      }
      submitting={submit.busy || closed}
      onSubmit={submit.run}
    />
  );
}
