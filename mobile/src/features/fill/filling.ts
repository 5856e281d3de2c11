import type { FillSession } from "@fieldwork/core/form/fill/session";
import type { WhileAway } from "../media/permissions";
import type { Locators } from "./position/locator";
import type { Step } from "./steps/steps";

/** What the questions on screen work with, in a real form and in a preview alike. */
export type Filling = {
  session: FillSession;
  locators: Locators;
  /** Captured files are kept under this id. */
  mediaOwnerId: string;
  /** Frees the room of a file that was taken out of the answers. */
  dropFile?: (mediaId: string) => void;
  whileAway: WhileAway;
  /** Where the form was left, and the way to keep that current. */
  bookmark?: { step: Step | undefined; move: (step: Step) => void };
};
