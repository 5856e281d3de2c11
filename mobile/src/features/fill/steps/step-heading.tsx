import type { PageState } from "@fieldwork/core/form/fill/page-state";
import { scoreText } from "@fieldwork/core/form/scoring";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { FieldError } from "../../../ui/field-frame";
import { Text } from "../../../ui/text";
import { space } from "../../../ui/tokens";
import { useField, useFilling, usePages, useSummary } from "../filling-context";
import { shownParts } from "./steps";
import type { Walk } from "./use-walk";
import { titleOf } from "./wording";

export function StepHeading({
  page,
  walk: { step, pointedAt },
}: {
  page: PageState;
  walk: Walk;
}): ReactNode {
  const { session } = useFilling();
  const score = useSummary().pages[page.index]?.score;
  const pages = usePages().filter(({ visible }) => visible);
  const parts = shownParts(session, step);

  const places: string[] = [];
  if (pages.length > 1)
    places.push(`Section ${pages.indexOf(page) + 1} of ${pages.length}`);
  if (score && pages.length > 1) places.push(`Score ${scoreText(score)}`);

  const within: string[] = [];
  if (step.entry !== undefined)
    within.push(`Entry ${step.entry + 1} of ${page.repeat?.entries.length}`);
  if (parts.length > 1)
    within.push(`Part ${parts.indexOf(step.part) + 1} of ${parts.length}`);
  if (page.key === undefined && places.length + within.length === 0)
    return null;

  return (
    <View style={styles.heading}>
      {places.length > 0 && (
        <Text variant="stamp" muted>
          {places.join(" · ")}
        </Text>
      )}
      <Text role="heading" variant="title">
        {titleOf(page)}
      </Text>
      {within.length > 0 && <Text variant="strong">{within.join(" · ")}</Text>}
      {page.hint ? <Text muted>{page.hint}</Text> : null}
      {page.key !== undefined && (
        <SectionError
          sectionKey={page.key}
          pointedAt={pointedAt === page.key}
        />
      )}
    </View>
  );
}

function SectionError({
  sectionKey,
  pointedAt,
}: {
  sectionKey: string;
  pointedAt: boolean;
}): ReactNode {
  const { error, errorKind } = useField(sectionKey);
  if (!error || (errorKind === "missing" && !pointedAt)) return null;
  return <FieldError message={error} />;
}

const styles = StyleSheet.create({ heading: { gap: space.xs } });
