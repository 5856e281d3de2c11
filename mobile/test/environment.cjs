const loadCanvasKit = require("canvaskit-wasm/bin/full/canvaskit");
const { testEnvironment } = require("jest-expo/android/jest-preset");

const PresetEnvironment = require(testEnvironment);
const canvasKit = loadCanvasKit();

module.exports = class extends PresetEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKit;
    // The preset's own fetch is a stub.
    this.global.nodeFetch = fetch;
  }
};
