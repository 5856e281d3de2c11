import { saveSignIn } from "../src/account/saved-sign-in";
import { createRuntime } from "../src/runtime";
import { testCapture } from "./device/capture";
import { testLaunchers } from "./device/launchers";
import { testNetwork } from "./device/network";
import { testPlace } from "./device/place";
import { testStorage } from "./device/storage";
import { testSystem } from "./device/system";

const running = new Set();

/** A phone with the app installed but not running. It needs no screens. */
export function newPhone({
  locale,
  shortcutKind,
  serverUrl,
  ...deviceChanges
} = {}) {
  const network = testNetwork(serverUrl);
  const storage = testStorage(network.parts.fetch);
  const system = testSystem(locale);
  const capture = testCapture(storage.control.cache);
  const place = testPlace(system.parts.clock);
  const launchers = testLaunchers(shortcutKind);

  const phone = {
    device: {
      ...network.parts,
      ...storage.parts,
      ...system.parts,
      ...capture.parts,
      ...place.parts,
      ...launchers.parts,
      ...deviceChanges,
    },
    network: network.control,
    storage: storage.control,
    system: system.control,
    capture: capture.control,
    location: place.control,
    shortcuts: launchers.shortcuts,
    reminders: launchers.reminders,
    runtime: undefined,
    get session() {
      return phone.runtime?.session();
    },
    /** Starts the app, or starts it again. Only what was stored survives. */
    async start() {
      await phone.stop();
      phone.runtime = createRuntime(phone.device);
      running.add(phone);
      await phone.runtime.start();
    },
    async stop() {
      running.delete(phone);
      await phone.runtime?.stop();
    },
  };
  return phone;
}

/** A phone on which this person signed in earlier. */
export async function phoneOf(person, options?) {
  const phone = newPhone(options);
  await saveSignIn(phone.device.secrets, person.signIn);
  return phone;
}

export async function stopAllPhones() {
  await Promise.all([...running].map((phone) => phone.stop()));
}
