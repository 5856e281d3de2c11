import type { ImportChoice } from "@fieldwork/core/api/import";
import { useState, type ReactNode } from "react";
import type { PickedDocument } from "../../device/storage";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { ChoiceRow } from "../../ui/choice-row";
import { Screen } from "../../ui/screen";
import { Text } from "../../ui/text";
import type { Action } from "../../ui/use-action";
import type { ImportQuestion } from "./send-file";

type Props = {
  file: PickedDocument;
  question: ImportQuestion;
  choose: Action<[PickedDocument, ImportChoice?]>;
};

export function ChooseStep({ file, question, choose }: Props): ReactNode {
  const [chosen, setChosen] = useState<ImportChoice>();
  return (
    <Screen
      title="Import a form"
      subtitle={file.name}
      footer={
        <>
          <Banner tone="stop" message={choose.error} />
          <Button
            label="Import"
            disabled={!chosen}
            busy={choose.busy}
            onPress={() => choose.run(file, chosen)}
          />
        </>
      }
    >
      <Text role="heading" variant="strong">
        {question.message}
      </Text>
      {question.choices.map((choice) => (
        <ChoiceRow
          key={choice.name}
          kind="radio"
          choice={{
            value: choice,
            label: choice.name,
            detail: choice.samples.join("\n"),
          }}
          checked={choice === chosen}
          onPress={() => setChosen(choice)}
        />
      ))}
    </Screen>
  );
}
