import { openDatabaseAsync } from "expo-sqlite";
import type { Database } from "../storage";
import { namingFullDisk } from "./full-disk";

export const expoDatabase: Database = {
  async open(fileName) {
    const db = await namingFullDisk(() => openDatabaseAsync(fileName));
    return {
      exec: (script) => namingFullDisk(() => db.execAsync(script)),
      run: (statement, values = []) =>
        namingFullDisk(() => db.runAsync(statement, values)),
      all: (statement, values = []) =>
        namingFullDisk(() => db.getAllAsync(statement, values)),
      close: () => db.closeAsync(),
    };
  },
};
