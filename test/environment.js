const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Adds Node's real fetch, which jest-expo replaces with a stub, and a directory for databases. */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  temporaryDirectory = mkdtempSync(join(tmpdir(), 'vidhivat-test-'));

  async setup() {
    await super.setup();
    this.global.nodeFetch = fetch;
    this.global.temporaryDirectory = this.temporaryDirectory;
  }

  async teardown() {
    rmSync(this.temporaryDirectory, { recursive: true, force: true });
    await super.teardown();
  }
};
