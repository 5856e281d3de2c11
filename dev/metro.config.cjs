const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

// Metro calls this, and Node 20 lacks it.
Promise.withResolvers ??= function withResolvers() {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) =>
    Object.assign(resolvers, { resolve, reject }),
  );
  return resolvers;
};

const config = getDefaultConfig(__dirname);

// Without this, edits in the other workspaces never show.
config.watchFolders = [path.dirname(__dirname)];
// In a browser, SQLite and Skia are WebAssembly.
config.resolver.assetExts.push("wasm");

module.exports = config;
