import {
  isGps,
  isSignature,
  itemsOf,
  type Answer,
  type GpsAnswer,
} from "@fieldwork/core/form/answer";
import { answerText } from "@fieldwork/core/form/answer-text";
import {
  hasOptions,
  isMediaKind,
  type FieldDef,
} from "@fieldwork/core/form/field";
import { generalLabel } from "@fieldwork/core/form/placeholders";
import type { ReactNode } from "react";
import { useDevice } from "../../../runtime-context";
import { Text } from "../../../ui/text";
import type { Tone } from "../../../ui/tokens";
import { PlacesMap } from "../../map/places-map";
import { SignaturePicture } from "../../media/signature-picture";
import { Files } from "./files";

type Props = {
  field: FieldDef;
  label: string;
  answer: Answer | undefined;
  /** The answer in words, where other answers have been filled into an option's label. */
  text?: string;
  tone?: Tone;
};

export function AnswerValue({
  field,
  label,
  answer,
  text,
  tone,
}: Props): ReactNode {
  if (answer === undefined) return <Text muted>Not answered</Text>;
  if (isSignature(answer)) return <SignaturePicture signature={answer} />;
  if (isMediaKind(field.type))
    return <Files label={label} kind={field.type} ids={itemsOf(answer)} />;
  return (
    <>
      <Text
        selectable
        variant={field.type === "text" ? "body" : "strong"}
        tone={tone}
      >
        {text ?? textAlone(field, answer)}
      </Text>
      {isGps(answer) && <MiniMap label={label} position={answer} />}
    </>
  );
}

function textAlone(field: FieldDef, answer: Answer): string {
  const text = answerText(field, answer);
  return hasOptions(field) ? generalLabel(text) : text;
}

/** Where no map can be drawn, the answer's text has already named the place. */
function MiniMap({
  label,
  position,
}: {
  label: string;
  position: GpsAnswer;
}): ReactNode {
  const { MapView } = useDevice();
  const { lat, lng, address = label } = position;
  if (!MapView || lat === undefined || lng === undefined) return null;
  return <PlacesMap pins={[{ id: "position", label: address, lat, lng }]} />;
}
