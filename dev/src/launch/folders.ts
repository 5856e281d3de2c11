import path from "node:path";

export const REPOSITORY = path.resolve(import.meta.dirname, "../../..");

/** Each database has its own files and key, so that several copies can run at once. */
export function dataFolderOf(databaseName: string): string {
  return path.join(REPOSITORY, ".data", encodeURIComponent(databaseName));
}
