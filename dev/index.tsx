import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { Phone } from "./src/preview/phone";
import { Workbench } from "./src/preview/workbench";

// The page loads itself again in a frame. To the app that frame is the whole
// screen, so its sheets and dialogs stay inside the phone.
const isInFrame = window.parent !== window;

registerRootComponent(isInFrame ? Phone : Workbench);
