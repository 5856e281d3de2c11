/**
 * All that a formula knows of the world outside its form. When submitting, the
 * phone and the server must both take these from the submission itself.
 */
export type FormContext = {
  /** `YYYY-MM-DD`: the first ten characters of the first revision's `submitted_at`. */
  today: string;
  /** An instant in the phone's own offset: this revision's `submitted_at`. */
  now: string;
  /** This revision's `duration_s`. */
  durationSeconds: number;
  random: () => number;
  uuid: () => string;
};
