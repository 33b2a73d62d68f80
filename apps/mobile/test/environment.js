const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const NativeEnvironment = require('jest-expo/src/preset/nativeEnvironment');

const canvasKitPromise = initializeCanvasKit();

module.exports = class AppEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    // The preset replaces the global `fetch` with a stub.
    this.global.nodeFetch = fetch;
    this.global.CanvasKit = await canvasKitPromise;
  }
};
