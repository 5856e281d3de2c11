const TESTS = "(^[^/]+/test/|\\.test\\.tsx?$)";

module.exports = {
  forbidden: [
    {
      name: "core-stands-alone",
      severity: "error",
      from: { path: "^core/" },
      to: { path: "^(server|mobile|dev|bench)/" },
    },
    {
      name: "core-does-no-io",
      severity: "error",
      from: { path: "^core/src/", pathNot: TESTS },
      to: { dependencyTypes: ["core"] },
    },
    {
      name: "server-and-mobile-stay-apart",
      severity: "error",
      from: { path: "^(server|mobile)/" },
      to: { path: "^(server|mobile|dev|bench)/", pathNot: "^$1/" },
    },
    {
      name: "product-imports-no-test-code",
      severity: "error",
      from: { path: "^(core|server|mobile|dev)/", pathNot: TESTS },
      to: { path: TESTS, pathNot: "node_modules" },
    },
    {
      name: "only-entry-points-import-expo-implementations",
      severity: "error",
      from: { path: "^mobile/src/", pathNot: "^mobile/src/device/expo/" },
      to: { path: "^mobile/src/device/expo/" },
    },
    {
      name: "the-browser-belongs-to-dev",
      severity: "error",
      from: { path: "^(core|server|mobile)/" },
      to: { path: "node_modules/(react-dom|react-native-web)/" },
    },
    {
      name: "product-imports-only-its-own-dependencies",
      severity: "error",
      from: { path: "^(core|server|mobile)/src/", pathNot: TESTS },
      to: {
        dependencyTypes: ["npm-dev", "npm-no-pkg", "npm-unknown"],
        dependencyTypesNot: ["type-only"],
      },
    },
    {
      name: "no-cycles",
      severity: "error",
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ["type-only"] } },
    },
    {
      name: "every-import-resolves",
      severity: "error",
      from: {},
      to: { couldNotResolve: true },
    },
  ],
  options: {
    doNotFollow: { path: "node_modules" },
    exclude: { path: "(^|/)\\.(expo|data)/|^mobile/(android|ios|dist)/" },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ["exports"],
      conditionNames: ["import", "require", "node", "default", "types"],
      mainFields: ["main", "module", "types"],
    },
  },
};
