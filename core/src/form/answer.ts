export type GpsAnswer = {
  source: "device" | "manual";
  lat?: number;
  lng?: number;
  accuracy_m?: number;
  address?: string;
  mocked?: boolean;
};

export type SignatureAnswer = {
  width: number;
  height: number;
  strokes: [x: number, y: number][][];
};

/** A list of strings holds option values or media ids. */
export type Answer =
  string | number | boolean | string[] | GpsAnswer | SignatureAnswer | Values[];

/** Answers by field key. An unanswered field is absent. */
export type Values = { [key: string]: Answer };
