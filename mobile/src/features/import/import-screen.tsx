import type { ImportChoice, ImportResult } from "@fieldwork/core/api/import";
import { useState, type ReactNode } from "react";
import { useSession } from "../../account/session-context";
import type { PickedDocument } from "../../device/storage";
import { useAction } from "../../ui/use-action";
import { ChooseStep } from "./choose-step";
import { PickStep } from "./pick-step";
import { ResultStep } from "./result-step";
import { sendFile, SPREADSHEET_TYPES, type ImportQuestion } from "./send-file";

type Reply = { file: PickedDocument; answer: ImportResult | ImportQuestion };

export function ImportScreen(): ReactNode {
  const { api, device, queries } = useSession();
  const [sending, setSending] = useState<PickedDocument>();
  const [reply, setReply] = useState<Reply>();

  async function send(
    file: PickedDocument,
    choice?: ImportChoice,
  ): Promise<void> {
    setSending(file);
    try {
      setReply({ file, answer: await sendFile(api, file, choice) });
      void queries.remoteChanged(["template"]);
    } finally {
      setSending(undefined);
    }
  }

  const choose = useAction(send);
  const pick = useAction(async () => {
    const file = await device.documents.pick(SPREADSHEET_TYPES);
    if (file !== "cancelled") await send(file);
  });

  if (!reply) return <PickStep pick={pick} sending={sending} />;
  const { file, answer } = reply;
  if ("template" in answer)
    return <ResultStep filename={file.name} result={answer} />;
  // The question of the column can follow that of the sheet, and starts afresh.
  return (
    <ChooseStep
      key={answer.message}
      file={file}
      question={answer}
      choose={choose}
    />
  );
}
