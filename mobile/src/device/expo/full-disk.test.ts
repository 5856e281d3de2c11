import { expect, test } from "vitest";
import { StorageFullError } from "../storage";
import { namingFullDisk } from "./full-disk";

const failingWith = (message) => () => Promise.reject(new Error(message));

test.each([
  "Error code 13: database or disk is full",
  "java.io.IOException: write failed: ENOSPC (No space left on device)",
  "You can’t save the file “a.jpg” because the volume “User” is out of space.",
  "The file couldn’t be saved because there isn’t enough space.",
])("%s means that storage is full", async (message) => {
  await expect(namingFullDisk(failingWith(message))).rejects.toThrow(
    StorageFullError,
  );
});

test("any other failure keeps its own words", async () => {
  await expect(
    namingFullDisk(failingWith("FOREIGN KEY constraint failed")),
  ).rejects.toThrow("FOREIGN KEY constraint failed");
});
