import { configure } from "@testing-library/react-native";

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);

configure({ asyncUtilTimeout: 15_000 });

// The app's own sync and the server's replies change the screens at any moment,
// as on a phone, so no act() can be wrapped around them.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
