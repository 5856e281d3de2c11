import { isSignature } from "@fieldwork/core/form/answer";
import { useState, type ReactNode } from "react";
import { Keyboard } from "react-native";
import { Button } from "../../../ui/button";
import { FieldFrame } from "../../../ui/field-frame";
import { Row } from "../../../ui/row";
import { useAskToRemove } from "../../../ui/use-ask-to-remove";
import { SignaturePad } from "../../media/signature-pad";
import { SignaturePicture } from "../../media/signature-picture";
import type { InputProps } from "./input-props";

export function SignatureInput({
  state: { answer },
  words,
  onAnswer,
}: InputProps): ReactNode {
  const askToRemove = useAskToRemove();
  const [signing, setSigning] = useState(false);
  const signed = isSignature(answer);

  return (
    <FieldFrame {...words}>
      {signed && <SignaturePicture signature={answer} />}
      <Row>
        <Button
          kind="secondary"
          grow
          icon="draw"
          label={signed ? "Sign again" : "Sign"}
          onPress={() => {
            Keyboard.dismiss();
            setSigning(true);
          }}
        />
        {signed && (
          <Button
            kind="plain"
            label="Remove"
            spokenLabel="Remove signature"
            onPress={() => askToRemove("signature", () => onAnswer(undefined))}
          />
        )}
      </Row>
      {signing && (
        <SignaturePad
          title={words.label}
          onSave={(signature) => {
            setSigning(false);
            onAnswer(signature);
          }}
          onClose={() => setSigning(false)}
        />
      )}
    </FieldFrame>
  );
}
