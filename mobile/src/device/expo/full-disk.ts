import { StorageFullError } from "../storage";

/** As SQLite, Android and iOS word it. Expo passes on their words, not their codes. */
const FULL_DISK =
  /disk is full|ENOSPC|no space left|out of space|enough space/i;

/** Runs a write. If it fails for want of room, it throws `StorageFullError`. */
export async function namingFullDisk<Result>(
  write: () => Promise<Result>,
): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    throw FULL_DISK.test(String(error)) ? new StorageFullError() : error;
  }
}
