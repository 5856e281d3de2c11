import { useRef, type ReactNode } from "react";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { Banner } from "../../ui/banner";
import { Screen } from "../../ui/screen";
import { useKeptMedia } from "../media/use-kept-media";
import type { Filling } from "./filling";
import { FillingContext, useFilling, usePages } from "./filling-context";
import { EntryList } from "./steps/entry-list";
import { SectionBar } from "./steps/section-bar";
import { StepFooter } from "./steps/step-footer";
import { StepQuestions } from "./steps/step-questions";
import { stepBefore } from "./steps/steps";
import { useBackToEntries } from "./steps/use-back-to-entries";
import { useWalk } from "./steps/use-walk";

type ScreenProps = {
  title: string;
  subtitle: string;
  menu?: ReactNode;
  /** Stands above the first question. */
  preface?: ReactNode;
  /** Stays in view, above the primary action. */
  failure?: string;
  submitting?: boolean;
  onSubmit: () => void;
};

/** A form on screen, step by step. What becomes of its answers is up to its parent. */
export function FormFill({
  filling,
  ...screen
}: ScreenProps & { filling: Filling }): ReactNode {
  // Read here once, so that each step opens with its pictures in place.
  useKeptMedia(filling.mediaOwnerId);
  return (
    <FillingContext value={filling}>
      <FormScreen {...screen} />
    </FillingContext>
  );
}

function FormScreen({
  title,
  subtitle,
  menu,
  preface,
  failure,
  submitting = false,
  onSubmit,
}: ScreenProps): ReactNode {
  const filling = useFilling();
  const walk = useWalk(filling);
  const backToEntries = useBackToEntries(walk);
  const page = usePages()[walk.step.page];
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const listed = walk.step.entry === undefined ? page?.repeat : undefined;
  const isAtStart =
    !walk.step.entry &&
    !stepBefore(filling.session, { ...walk.step, entry: undefined });
  const prefaceHere = isAtStart && preface;

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      onBack={backToEntries}
      actions={menu}
      scroll={!listed}
      scrollRef={scroller}
      pinned={<SectionBar step={walk.step} onChoose={walk.goTo} />}
      footer={
        <>
          <Banner tone="stop" message={failure} />
          <StepFooter walk={walk} submitting={submitting} onSubmit={onSubmit} />
        </>
      }
    >
      {page && listed && (
        <EntryList
          key={page.index}
          page={page}
          repeat={listed}
          walk={walk}
          preface={prefaceHere}
        />
      )}
      {page && !listed && (
        <StepQuestions
          page={page}
          walk={walk}
          scroller={scroller}
          preface={prefaceHere}
        />
      )}
    </Screen>
  );
}
