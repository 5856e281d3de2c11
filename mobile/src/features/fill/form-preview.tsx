import { compileForm } from "@fieldwork/core/form/compile";
import type { FieldDef } from "@fieldwork/core/form/field";
import { openFillSession } from "@fieldwork/core/form/fill/session";
import type { FormContext } from "@fieldwork/core/formula/context";
import { useEffect, useState, type ReactNode } from "react";
import { useSession } from "../../account/session-context";
import type { Runtime } from "../../runtime";
import { useRuntime } from "../../runtime-context";
import { formContextOf } from "../../store/submit";
import { releaseMediaOf, writeAndSweep } from "../../store/sweep";
import { goBack } from "../../ui/screen";
import { useToast } from "../../ui/toast";
import type { WhileAway } from "../media/permissions";
import type { Filling } from "./filling";
import { FormFill } from "./form-fill";
import { createLocators } from "./position/locator";

function openPreview({ device, atoms }: Runtime, fields: FieldDef[]): Filling {
  const contextNow = (): FormContext =>
    formContextOf(device, {
      firstSubmittedOn: null,
      durationMs: 0,
    });
  const session = openFillSession(
    compileForm(fields),
    contextNow(),
    undefined,
    contextNow,
  );
  const whileAway: WhileAway = (visit) => visit();
  const locators = createLocators({ device, atoms, session, whileAway });
  return { session, locators, mediaOwnerId: device.newId(), whileAway };
}

/** The form as an operator will meet it. Nothing is saved or sent. */
export function FormPreview({
  name,
  fields,
}: {
  name: string;
  fields: FieldDef[];
}): ReactNode {
  const runtime = useRuntime();
  const { device, store } = useSession();
  const toast = useToast();
  const [filling] = useState(() => openPreview(runtime, fields));

  useEffect(() => {
    return () => {
      filling.locators.cancelAll();
      // If this fails, the next launch deletes the files.
      void Promise.allSettled([
        writeAndSweep({ device, store }, [], (sql) =>
          releaseMediaOf(sql, filling.mediaOwnerId),
        ),
      ]);
    };
  }, [filling, device, store]);

  return (
    <FormFill
      title={name}
      subtitle="Preview · Nothing is saved"
      filling={filling}
      onSubmit={() => {
        toast({ message: "That was a preview. Nothing was saved." });
        goBack();
      }}
    />
  );
}
