import { useState, type ReactNode } from "react";
import { Keyboard, Pressable, View } from "react-native";
import { Icon } from "../../../ui/icon";
import { ProgressBar } from "../../../ui/progress-bar";
import { Text } from "../../../ui/text";
import { themedStyles } from "../../../ui/theme";
import { border, size, space } from "../../../ui/tokens";
import { useFilling, usePages, useSummary } from "../filling-context";
import { SectionsSheet } from "./sections-sheet";
import { shownParts, type Step } from "./steps";
import { answeredText, resultStamps } from "./wording";

type Props = { step: Step; onChoose: (step: Step) => void };

/** The whole form's progress and score. It opens the list of sections. */
export function SectionBar({ step, onChoose }: Props): ReactNode {
  const styles = useStyles();
  const { session } = useFilling();
  const summary = useSummary();
  const pages = usePages().filter(({ visible }) => visible);
  const [listing, setListing] = useState(false);
  const hasSections =
    pages.length > 1 || shownParts(session, { page: step.page }).length > 1;
  const results = resultStamps(summary);

  function list(): void {
    Keyboard.dismiss();
    setListing(true);
  }

  return (
    <>
      <Pressable
        role={hasSections ? "button" : undefined}
        aria-label={hasSections ? "Sections" : "Progress"}
        aria-valuetext={[
          answeredText(summary),
          ...results.map(({ label }) => label),
        ].join(", ")}
        onPress={hasSections ? list : undefined}
        style={({ pressed }) => [
          styles.bar,
          pressed && hasSections && styles.pressed,
        ]}
      >
        <View style={styles.progress}>
          <View style={styles.counts}>
            <Text
              variant="label"
              maxFontSizeMultiplier={1.5}
              style={styles.answered}
            >
              {/* A second line would push the questions down under the finger. */}
              {results.length > 1
                ? `${summary.answered} of ${summary.total}`
                : answeredText(summary)}
            </Text>
            {results.map(({ label, tone }) => (
              <Text
                key={tone}
                variant="label"
                tone={tone}
                maxFontSizeMultiplier={1.5}
              >
                {label}
              </Text>
            ))}
          </View>
          <ProgressBar
            label="Answered"
            fraction={summary.answered / Math.max(1, summary.total)}
          />
        </View>
        {hasSections && <Icon name="format-list-checks" />}
      </Pressable>
      {listing && (
        <SectionsSheet
          pages={pages}
          current={step}
          onChoose={(chosen) => {
            setListing(false);
            onChoose(chosen);
          }}
          onClose={() => setListing(false)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    minHeight: size.target,
    flexDirection: "row",
    alignItems: "center",
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    backgroundColor: colors.surface,
    borderBottomColor: colors.line,
    borderBottomWidth: border.thin,
  },
  pressed: { backgroundColor: colors.pressed },
  progress: { flex: 1, gap: space.xs },
  counts: { flexDirection: "row", flexWrap: "wrap", columnGap: space.m },
  answered: { flexGrow: 1 },
}));
