import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import plist from "plist";
import { parseStringPromise } from "xml2js";
import { expo, MOBILE, REPOSITORY } from "./expo-cli";

const NEEDED = ["package.json", "app.config.ts", "assets", "modules", "src"];

/** Generates both native projects in a temporary copy, and reads their configuration. */
export async function prebuild(settings = {}) {
  const copy = fs.mkdtempSync(path.join(os.tmpdir(), "fieldwork-prebuild-"));
  const inCopy = (file) => path.join(copy, file);
  const read = (file) => fs.readFileSync(inCopy(file), "utf8");
  try {
    for (const name of NEEDED)
      fs.cpSync(path.join(MOBILE, name), inCopy(name), { recursive: true });
    fs.symlinkSync(
      path.join(REPOSITORY, "node_modules"),
      inCopy("node_modules"),
    );

    await expo(["prebuild", "--no-install"], { cwd: copy, settings });

    const { manifest } = await parseStringPromise(
      read("android/app/src/main/AndroidManifest.xml"),
    );
    return {
      manifest,
      application: manifest.application[0],
      info: plist.parse(read("ios/Fieldwork/Info.plist")),
      entitlements: plist.parse(read("ios/Fieldwork/Fieldwork.entitlements")),
    };
  } finally {
    fs.rmSync(copy, { recursive: true });
  }
}
