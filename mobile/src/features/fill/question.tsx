import { isBlank, type Answer } from "@fieldwork/core/form/answer";
import { isQuestion, type FieldType } from "@fieldwork/core/form/field";
import type { Path } from "@fieldwork/core/form/path";
import {
  memo,
  useState,
  type ComponentRef,
  type ComponentType,
  type ReactNode,
  type Ref,
} from "react";
import { View } from "react-native";
import { IconButton } from "../../ui/icon-button";
import { Panel } from "../../ui/panel";
import { themedStyles } from "../../ui/theme";
import { border, radius, size, space } from "../../ui/tokens";
import { useField, useFilling } from "./filling-context";
import { ChoiceInput, YesNoInput } from "./inputs/choice-inputs";
import { DateInput } from "./inputs/date-input";
import type { InputProps } from "./inputs/input-props";
import { MediaInput } from "./inputs/media-input";
import { Calculated, Note } from "./inputs/read-only";
import { SignatureInput } from "./inputs/signature-input";
import { NumberInput, TextInput } from "./inputs/typed-inputs";
import { GpsInput } from "./position/gps-input";
import { RemarkEditor } from "./remarks/remark-editor";

const INPUTS: Record<
  Exclude<FieldType, "section">,
  ComponentType<InputProps>
> = {
  text: TextInput,
  number: NumberInput,
  date: DateInput,
  time: DateInput,
  choice: ChoiceInput,
  multichoice: ChoiceInput,
  yesno: YesNoInput,
  photo: MediaInput,
  video: MediaInput,
  audio: MediaInput,
  gps: GpsInput,
  signature: SignatureInput,
  note: Note,
  calculated: Calculated,
};

type Props = {
  path: Path;
  /** "To fix" has led here. */
  pointedAt: boolean;
  ref?: Ref<ComponentRef<typeof View>>;
};

export const Question = memo(function Question({
  path,
  pointedAt,
  ref,
}: Props): ReactNode {
  const styles = useStyles();
  const { session } = useFilling();
  const state = useField(path);
  const [visited, setVisited] = useState(false);
  const [remarking, setRemarking] = useState(false);
  const { field, label, hint, required, errorKind } = state;
  if (!state.visible || field.type === "section") return null;

  function answer(given: Answer | undefined): void {
    if (isBlank(given)) setVisited(true);
    session.setAnswer(path, given);
  }

  const Input = INPUTS[field.type];
  const showsError =
    errorKind === "invalid" ||
    (errorKind === "missing" && (visited || pointedAt));
  const showsRemark = remarking || state.finding || state.remark !== undefined;
  const accessory = isQuestion(field) && (
    // It keeps its room when empty, so that a label never reflows under the finger.
    <View style={styles.accessory}>
      {!showsRemark && (
        <IconButton
          icon="comment-plus-outline"
          muted
          label={`Add a note, photo or action: ${label}`}
          onPress={() => setRemarking(true)}
        />
      )}
    </View>
  );

  return (
    <View
      ref={ref}
      collapsable={false}
      style={pointedAt && errorKind !== undefined && styles.pointedAt}
    >
      <Panel>
        <Input
          state={state}
          words={{
            label,
            hint,
            required,
            accessory,
            error: showsError ? state.error : undefined,
          }}
          onAnswer={answer}
          onLeave={() => setVisited(true)}
        />
        {showsRemark && <RemarkEditor state={state} />}
      </Panel>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  accessory: {
    width: size.target,
    marginVertical: -space.m,
    marginRight: -space.m,
  },
  pointedAt: {
    borderRadius: radius.plate,
    outlineColor: colors.stop.ink,
    outlineStyle: "solid",
    outlineWidth: border.thick,
  },
}));
