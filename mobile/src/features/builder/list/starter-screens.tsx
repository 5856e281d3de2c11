import { isQuestion } from "@fieldwork/core/form/field";
import { STARTERS } from "@fieldwork/core/starters/library";
import { capitalized, counted } from "@fieldwork/core/wording";
import { Redirect, router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "../../../ui/button";
import { Screen } from "../../../ui/screen";
import { Tag } from "../../../ui/tag";
import { Text } from "../../../ui/text";
import { ReadOnlyForm } from "../read-only-form";
import { useStartTemplate } from "../use-start-template";

const CAUTION =
  "A starter is a starting point, and does not by itself meet any law or standard. Check its questions and limits against your own rules.";

export function StartersScreen(): ReactNode {
  return (
    <Screen title="Starter library">
      <Text variant="detail" muted>
        {CAUTION}
      </Text>
      {STARTERS.map(({ name, kind, summary, fields }, index) => (
        <Tag
          key={name}
          title={name}
          details={[summary]}
          stamps={[
            { label: capitalized(kind), tone: "neutral" },
            {
              label: counted(fields.filter(isQuestion).length, "question"),
              tone: "neutral",
            },
          ]}
          icon="clipboard-text-outline"
          tone="neutral"
          onPress={() => router.push(`/templates/starters/${index}`)}
        />
      ))}
    </Screen>
  );
}

export function StarterScreen(): ReactNode {
  const { number } = useLocalSearchParams<{ number: string }>();
  const start = useStartTemplate();
  const starter = STARTERS[Number(number)];
  if (!starter) return <Redirect href="/templates/starters" />;

  return (
    <ReadOnlyForm
      name={starter.name}
      subtitle="Starter"
      note={CAUTION}
      fields={starter.fields}
      footer={
        <Button label="Use this starter" onPress={() => start(starter)} />
      }
    />
  );
}
