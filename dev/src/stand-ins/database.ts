import type { Database } from "@fieldwork/mobile/src/device/storage";
import { openDatabaseAsync } from "expo-sqlite";

export const database: Database = {
  async open(fileName) {
    const db = await openDatabaseAsync(fileName);
    return {
      exec: (script) => db.execAsync(script),
      run: (statement, values = []) => db.runAsync(statement, values),
      all: (statement, values = []) => db.getAllAsync(statement, values),
      close: () => db.closeAsync(),
    };
  },
};
