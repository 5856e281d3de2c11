import { setStringAsync } from "expo-clipboard";
import { Directory, File, Paths } from "expo-file-system";
import { Linking, Platform } from "react-native";
import Share from "react-native-share";
import type { OtherApps } from "../system";
import { namingFullDisk } from "./full-disk";

const UNFIT_FOR_FILE_NAMES = /[/\\:*?"<>|%#[\]{}^`]/g;

/** The other app may read it long after the share sheet closes, so it stays until the next. */
async function downloadToShare(url: string, name: string): Promise<File> {
  const folder = new Directory(Paths.cache, "shared");
  if (folder.exists) folder.delete();
  folder.create();

  const file = new File(folder, name.replace(UNFIT_FOR_FILE_NAMES, "-"));
  await File.downloadFileAsync(url, file);
  return file;
}

export const expoOtherApps: OtherApps = {
  openSettings: () => Linking.openSettings(),
  async openDirections({ lat, lng, label }) {
    // Android ends the label at the first bracket.
    const name = encodeURIComponent(label.replace(/[()]/g, ""));
    await Linking.openURL(
      Platform.OS === "ios"
        ? `https://maps.apple.com/?daddr=${lat},${lng}`
        : `geo:${lat},${lng}?q=${lat},${lng}(${name})`,
    );
  },
  async copyText(text) {
    await setStringAsync(text);
  },
  async shareFile({ url, name, mime }) {
    const file = await namingFullDisk(() => downloadToShare(url, name));
    await Share.open({
      url: file.uri,
      type: mime,
      subject: name,
      failOnCancel: false,
    });
  },
};
