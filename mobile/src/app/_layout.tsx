export { RootLayout as default } from "../features/shell/root-layout";
export { CrashScreen as ErrorBoundary } from "../features/shell/crash-screen";

/** A link that opens the app has Home beneath it, so that Back leads somewhere. */
export const unstable_settings = { anchor: "(tabs)" };
