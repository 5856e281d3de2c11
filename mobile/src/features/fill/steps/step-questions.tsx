import type { PageState } from "@fieldwork/core/form/fill/page-state";
import {
  useEffect,
  useRef,
  type ComponentRef,
  type ReactNode,
  type RefObject,
} from "react";
import { StyleSheet, View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { Button } from "../../../ui/button";
import { Row } from "../../../ui/row";
import { space } from "../../../ui/tokens";
import { useAskToRemove } from "../../../ui/use-ask-to-remove";
import { useFilling } from "../filling-context";
import { Question } from "../question";
import { StepHeading } from "./step-heading";
import { addEntry, pathsAt, startOf } from "./steps";
import type { Walk } from "./use-walk";

type Props = {
  page: PageState;
  walk: Walk;
  scroller: RefObject<KeyboardAwareScrollViewRef | null>;
  preface: ReactNode;
};

export function StepQuestions({
  page,
  walk,
  scroller,
  preface,
}: Props): ReactNode {
  const { session } = useFilling();
  const { step, pointedAt } = walk;
  const content = useRef<ComponentRef<typeof View>>(null);
  const problem = useRef<ComponentRef<typeof View>>(null);

  useEffect(() => {
    if (!problem.current)
      return scroller.current?.scrollTo({ y: 0, animated: false });

    // The scroll view knows its new height a frame later.
    const frame = requestAnimationFrame(() => {
      if (content.current)
        problem.current?.measureLayout(content.current, (_x, y) =>
          scroller.current?.scrollTo({ y }),
        );
    });
    return () => cancelAnimationFrame(frame);
  }, [step, scroller]);

  return (
    <View ref={content} collapsable={false} style={styles.content}>
      {preface}
      <StepHeading page={page} walk={walk} />
      {pathsAt(session, step).map((path) => (
        <Question
          key={path}
          path={path}
          pointedAt={path === pointedAt}
          ref={path === pointedAt ? problem : undefined}
        />
      ))}
      <EntryButtons page={page} walk={walk} />
    </View>
  );
}

function EntryButtons({ page, walk }: Pick<Props, "page" | "walk">): ReactNode {
  const { session } = useFilling();
  const askToRemove = useAskToRemove();
  const { key, repeat } = page;
  const { entry } = walk.step;
  if (key === undefined || entry === undefined) return null;

  const remove = (): void => {
    walk.goTo(startOf(session, page.index));
    session.removeEntry(key, entry);
  };
  return (
    <Row>
      {repeat?.canAdd && (
        <Button
          kind="secondary"
          grow
          icon="plus"
          label="Add another"
          onPress={() => walk.goTo(addEntry(session, page))}
        />
      )}
      {repeat?.canRemove && (
        <Button
          kind="danger"
          grow
          label="Remove entry"
          onPress={() => askToRemove("entry", remove)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ content: { gap: space.m } });
