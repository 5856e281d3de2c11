import type { Documents } from "@fieldwork/mobile/src/device/storage";

/** Opens the browser's file dialog. Cancelling it chooses none. */
export function chooseFiles(accept: string, limit: number): Promise<File[]> {
  const input = Object.assign(document.createElement("input"), {
    type: "file",
    accept,
    multiple: limit > 1,
  });
  return new Promise((resolve) => {
    input.onchange = () =>
      resolve(Array.from(input.files ?? []).slice(0, limit));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export const documents: Documents = {
  async pick(mimes) {
    const [file] = await chooseFiles(mimes.join(","), 1);
    if (!file) return "cancelled";
    return {
      name: file.name,
      mime: file.type,
      size: file.size,
      read: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
};
