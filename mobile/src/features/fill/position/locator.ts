import type { GpsAnswer } from "@fieldwork/core/form/answer";
import type { FillSession } from "@fieldwork/core/form/fill/session";
import type { Path } from "@fieldwork/core/form/path";
import { same } from "@fieldwork/core/form/same";
import { atom, type Atom } from "jotai/vanilla";
import type { Fix } from "../../../device/place";
import type { Unsubscribe } from "../../../device/system";
import type { Runtime } from "../../../runtime";
import type { WhileAway } from "../../media/permissions";
import { anchorOf, type FieldAnchor } from "../field-anchor";
import { watchPosition, type Search } from "./watch-position";

/** Finds one GPS field's answer. It outlives the field's view, so that the user can move on meanwhile. */
export type Locator = {
  search: Atom<Search | undefined>;
  start: () => Promise<void>;
  cancel: () => void;
  keepFix: (fix: Fix) => Promise<void>;
  /** Ends any search, and names the place unless an address is given. */
  answer: (position: GpsAnswer) => Promise<void>;
};

export type Locators = {
  of: (path: Path) => Locator;
  isAnySearching: () => boolean;
  cancelAll: () => void;
};

type Setting = Pick<Runtime, "device" | "atoms"> & {
  session: FillSession;
  whileAway: WhileAway;
};

function positionOf({ lat, lng, accuracyMetres, mocked }: Fix): GpsAnswer {
  const position: GpsAnswer = { source: "device", lat, lng };
  if (accuracyMetres !== null) position.accuracy_m = Math.ceil(accuracyMetres);
  if (mocked) position.mocked = true;
  return position;
}

function createLocator(
  { device, atoms, session, whileAway }: Setting,
  anchor: FieldAnchor,
): Locator {
  const search = atom<Search | undefined>();
  let stopWatching: Unsubscribe | undefined;

  function cancel(): void {
    stopWatching?.();
    atoms.set(search, undefined);
  }

  async function nameThePlace(position: GpsAnswer): Promise<void> {
    const { lat, lng } = position;
    if (position.address || lat === undefined || lng === undefined) return;
    // A position without its place name is still an answer.
    const address = await device.geocoder
      .placeNear({ lat, lng })
      .catch(() => null);
    const path = anchor.path();
    if (address && path && same(session.field(path).answer, position))
      session.setAnswer(path, { ...position, address });
  }

  function answer(position: GpsAnswer): Promise<void> {
    cancel();
    const path = anchor.path();
    if (path) session.setAnswer(path, position);
    // Loading the gazetteer takes a while, and Submit should wait for it.
    return whileAway(() => nameThePlace(position));
  }

  const keepFix = (fix: Fix): Promise<void> => answer(positionOf(fix));

  async function start(): Promise<void> {
    const permission = await whileAway(device.location.requestPermission);
    cancel();
    if (permission === "denied") return atoms.set(search, { status: "denied" });

    atoms.set(search, { status: "searching" });
    stopWatching = watchPosition(device, {
      onFound: (fix) => void keepFix(fix),
      onProgress: (progress) => atoms.set(search, progress),
    });
  }

  return { search, start, cancel, keepFix, answer };
}

export function createLocators(setting: Setting): Locators {
  const locators = new Map<string, Locator>();
  return {
    of(path) {
      const anchor = anchorOf(setting.session, path);
      const locator = locators.get(anchor.id) ?? createLocator(setting, anchor);
      locators.set(anchor.id, locator);
      return locator;
    },
    isAnySearching: () =>
      [...locators.values()].some(
        ({ search }) => setting.atoms.get(search)?.status === "searching",
      ),
    cancelAll: () => locators.forEach((locator) => locator.cancel()),
  };
}
