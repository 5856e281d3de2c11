import { File, Paths } from "expo-file-system";
import * as SecureStore from "expo-secure-store";
import type { Secrets } from "../storage";
import { namingFullDisk } from "./full-disk";

/** Background sync can read them while the phone is locked, and no backup holds them. */
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/**
 * iOS keeps a deleted app's secrets, so whoever installed it next would be
 * signed in as the last member. This empty file is deleted with the app.
 */
const markOf = (key: string): File => new File(Paths.document, `${key}.saved`);

export const expoSecrets: Secrets = {
  async get(key) {
    // Read first: on a locked phone this throws, where the mark might only seem missing.
    const value = await SecureStore.getItemAsync(key, OPTIONS);
    return markOf(key).exists ? value : null;
  },
  set: (key, value) =>
    namingFullDisk(async () => {
      await SecureStore.setItemAsync(key, value, OPTIONS);
      const mark = markOf(key);
      if (!mark.exists) mark.create();
    }),
  remove: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
