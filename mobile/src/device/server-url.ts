/** Checks the value of EXPO_PUBLIC_SERVER_URL, and drops a slash at its end. */
export function parseServerUrl(setting: string | undefined): string {
  const url = setting?.trim().replace(/\/$/, "") ?? "";
  if (!/^https?:\/\/\S+$/.test(url)) {
    throw new Error(
      "Set EXPO_PUBLIC_SERVER_URL to your server's address, such as https://fieldwork.example.com.",
    );
  }
  return url;
}
