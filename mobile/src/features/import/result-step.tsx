import type { ImportedRow, ImportResult } from "@fieldwork/core/api/import";
import { isQuestion } from "@fieldwork/core/form/field";
import { capitalized, counted } from "@fieldwork/core/wording";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { List } from "../../ui/list";
import { Screen } from "../../ui/screen";
import { Segments } from "../../ui/segments";
import { Tag, type Band } from "../../ui/tag";
import { Text } from "../../ui/text";

type Outcome = ImportedRow["outcome"];

const OUTCOMES: Outcome[] = ["imported", "changed", "skipped"];

const LOOKS: Record<Outcome, Band> = {
  imported: { icon: "check", tone: "go" },
  changed: { icon: "swap-horizontal", tone: "caution" },
  skipped: { icon: "minus", tone: "neutral" },
};

function RowTag({ row }: { row: ImportedRow }): ReactNode {
  const { icon, tone } = LOOKS[row.outcome];
  return (
    <Tag
      title={row.text}
      details={[`Row ${row.row}`]}
      icon={icon}
      tone={row.logic_lost ? "stop" : tone}
      stamps={row.logic_lost ? [{ label: "Logic lost", tone: "stop" }] : []}
    >
      {row.reason ? <Text variant="detail">{row.reason}</Text> : null}
    </Tag>
  );
}

type Props = { filename: string; result: ImportResult };

export function ResultStep({
  filename,
  result: { template, rows, notes },
}: Props): ReactNode {
  const lost = rows.filter((row) => row.logic_lost);
  const lostFirst = [...lost, ...rows.filter((row) => !row.logic_lost)];
  const rowsThatWere = (outcome: Outcome): ImportedRow[] =>
    lostFirst.filter((row) => row.outcome === outcome);
  const mostPressing = lost[0] ?? rowsThatWere("changed")[0];
  const [shown, setShown] = useState(mostPressing?.outcome ?? "imported");
  const questions = counted(
    template.fields.filter(isQuestion).length,
    "question",
  );

  return (
    <Screen
      title={template.name}
      subtitle={filename}
      scroll={false}
      footer={
        <Button
          label="Open the draft"
          onPress={() => router.replace(`/templates/${template.id}`)}
        />
      }
    >
      <List
        items={rowsThatWere(shown)}
        keyOf={({ row }) => String(row)}
        render={(row) => <RowTag row={row} />}
        empty={<Text muted>No row was {shown}.</Text>}
        header={
          <>
            <Banner tone="go" message={`Saved as a draft with ${questions}.`} />
            {lost.length > 0 && (
              <Banner
                tone="stop"
                message={`${counted(lost.length, "row")} lost logic. Read why before you publish.`}
              />
            )}
            {notes.map((note) => (
              <Text key={note} variant="detail" muted>
                {note}
              </Text>
            ))}
            <Segments
              label="Rows to show"
              value={shown}
              onChange={setShown}
              choices={OUTCOMES.map((outcome) => ({
                value: outcome,
                label: `${capitalized(outcome)}\n${rowsThatWere(outcome).length}`,
                tone: LOOKS[outcome].tone,
              }))}
            />
          </>
        }
      />
    </Screen>
  );
}
