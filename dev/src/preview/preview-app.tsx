import { App } from "@fieldwork/mobile/src/root";
import { createRuntime } from "@fieldwork/mobile/src/runtime";
import { use, type ReactNode } from "react";
import { z } from "zod";
import { createPreviewDevice } from "../stand-ins/device";
import { onConditionChange } from "./conditions";

const serverUrl = z.url().parse(process.env.EXPO_PUBLIC_SERVER_URL);
const runtime = createPreviewDevice(serverUrl).then(createRuntime);

// On a phone, whether there is a map is settled before the app starts.
onConditionChange("map", () => window.location.reload());

export default function PreviewApp(): ReactNode {
  return <App runtime={use(runtime)} />;
}
