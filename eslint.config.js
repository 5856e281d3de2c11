import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

const tests = ["**/*.test.{ts,tsx}", "**/test/**", "vitest.config.ts"];

const notInHermes = "Hermes lacks this. Node has it, so no test would notice.";

export default defineConfig(
  globalIgnores([
    "**/.expo/",
    "**/.data/",
    "**/dist/",
    "**/*.generated.*",
    "mobile/android/",
    "mobile/ios/",
  ]),
  {
    files: ["{mobile,dev}/**/*.{ts,tsx}"],
    extends: [expo],
    rules: {
      // TypeScript and dependency-cruiser already check these, and far faster.
      "import/default": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  js.configs.recommended,
  {
    files: ["**/*.{js,cjs,mjs}"],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [typescript.configs.recommended],
    rules: {
      eqeqeq: "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: tests,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "no-nested-ternary": "error",
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
      "@typescript-eslint/no-non-null-assertion": "error",
      // An async function is also how a synchronous throw becomes a rejection.
      "@typescript-eslint/require-await": "off",
    },
  },
  {
    files: ["{core,mobile}/src/**/*.{ts,tsx}"],
    ignores: tests,
    rules: {
      "no-restricted-properties": [
        "error",
        { object: "Intl", property: "PluralRules", message: notInHermes },
        {
          object: "Intl",
          property: "RelativeTimeFormat",
          message: notInHermes,
        },
        { object: "Intl", property: "ListFormat", message: notInHermes },
        { object: "Intl", property: "Segmenter", message: notInHermes },
        { object: "Intl", property: "supportedValuesOf", message: notInHermes },
        { object: "Intl", property: "DisplayNames", message: notInHermes },
        { object: "Intl", property: "Locale", message: notInHermes },
        { property: "formatToParts", message: notInHermes },
        { property: "formatRange", message: notInHermes },
        { property: "toSorted", message: notInHermes },
      ],
      "no-restricted-globals": [
        "error",
        { name: "Buffer", message: notInHermes },
        { name: "crypto", message: notInHermes },
        { name: "WebAssembly", message: notInHermes },
      ],
    },
  },
);
