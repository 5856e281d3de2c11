import { nothing } from "@fieldwork/core/api/common";
import {
  MAX_ATTACHMENT_BYTES,
  REPORT_LINK_DAYS,
  type Report,
} from "@fieldwork/core/api/reports";
import { bytesText, counted } from "@fieldwork/core/wording";
import { useState, type ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Sheet } from "../../ui/sheet";
import { Text } from "../../ui/text";
import { TextField } from "../../ui/text-field";
import { useToast } from "../../ui/toast";
import { useAction } from "../../ui/use-action";
import { typedMailRequest } from "./typed-addresses";

export function MailSheet({
  report,
  onClose,
}: {
  report: Report;
  onClose: () => void;
}): ReactNode {
  const { api } = useSession();
  const toast = useToast();
  const [to, setTo] = useState("");
  const [message, setMessage] = useState("");

  const sending = useAction(async () => {
    const request = typedMailRequest.parse({ to, message });
    await api.post(`/reports/${report.id}/email`, request, nothing);
    toast({
      message: `On its way to ${counted(request.to.length, "address", "addresses")}.`,
    });
    onClose();
  });

  const how =
    (report.bytes ?? 0) > MAX_ATTACHMENT_BYTES
      ? `It is over ${bytesText(MAX_ATTACHMENT_BYTES)}, so it goes as a link that works for ${REPORT_LINK_DAYS} days.`
      : "It goes as an attachment.";

  return (
    <Sheet
      title="E-mail this report"
      onClose={onClose}
      unsaved={to !== "" || message !== ""}
      footer={
        <Button
          label="Send"
          icon="send"
          busy={sending.busy}
          onPress={sending.run}
        />
      }
    >
      <Banner tone="stop" message={sending.error} />
      <TextField
        label="To"
        hint="Put a space or a comma between addresses."
        error={sending.fieldErrors.to}
        value={to}
        onChangeText={setTo}
        multiline
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        label="Message (optional)"
        error={sending.fieldErrors.message}
        value={message}
        onChangeText={setMessage}
        multiline
      />
      <Text variant="detail" muted>{`${how} Replies come to you.`}</Text>
    </Sheet>
  );
}
