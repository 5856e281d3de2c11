// As in Expo Router's own entry, this comes first: it sets up globals that other modules need.
import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { repeatInBackground } from "./src/device/expo/background-task";
import { createPhone } from "./src/device/expo/phone";
import { parseServerUrl } from "./src/device/server-url";
import { App } from "./src/root";
import { createRuntime } from "./src/runtime";

const serverUrl = parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL);
const runtime = createRuntime(createPhone(serverUrl));

void repeatInBackground("sync", runtime.syncInBackground);
registerRootComponent(() => <App runtime={runtime} />);
