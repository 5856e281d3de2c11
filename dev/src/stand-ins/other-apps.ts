import type { OtherApps } from "@fieldwork/mobile/src/device/system";
import { showNotice } from "./dialogs";
import { downloadBlob } from "./network";

export const otherApps: OtherApps = {
  openSettings: () =>
    showNotice(
      "System settings",
      "A phone opens this app's permissions here. In the preview, set them in the panel.",
    ),
  openDirections: ({ label, lat, lng }) =>
    showNotice(
      "Maps",
      `A phone opens its maps app here, with directions to ${label} (${lat}, ${lng}).`,
    ),
  copyText: (text) => navigator.clipboard.writeText(text),
  async shareFile({ url, name }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(await downloadBlob(url));
    link.download = name;
    link.click();
  },
};
