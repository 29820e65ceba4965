const expo = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");

// Imports run one way: a layer may use only those after it.
const appLayers = ["app", "components", "hooks", "context", "lib", "constants", "shared"];
const tooling = ["dev", "test", "scripts"];
const phoneModules = ["react", "react-native", "react-native-*", "@react-native*/*", "expo", "expo-*"];

const forbid = (files, folders, packages = []) => ({
  files,
  rules: {
    "no-restricted-imports": [
      "error",
      {
        patterns: [
          {
            group: folders.map((folder) => `@/${folder}/*`),
            message: "Imports run one way: see docs/architecture.md.",
          },
          { group: ["../*"], message: "Use @/ outside this folder, so that the layers can be checked." },
          ...packages.map((name) => ({ group: [name], message: "This code also runs in plain Node." })),
        ],
      },
    ],
  },
});
const above = (layer) => [...appLayers.slice(0, appLayers.indexOf(layer)), "server", ...tooling];

module.exports = defineConfig([
  { ignores: ["dist/", ".cache/", "**/.expo/", "test-results/", "playwright-report/"] },
  expo,
  {
    // These parse every imported package to repeat what tsc checks.
    rules: Object.fromEntries(
      ["namespace", "named", "default", "no-named-as-default", "no-named-as-default-member"].map((rule) => [
        `import/${rule}`,
        "off",
      ]),
    ),
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: ["test/**"],
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  ...appLayers.map((layer) => forbid([`${layer}/**`], above(layer))),
  forbid(["index.tsx"], ["server", ...tooling]),
  forbid(["lib/store/**", "lib/sync/**", "lib/api/**"], above("lib"), phoneModules),
  forbid(["shared/**"], above("shared"), phoneModules),
  forbid(["server/**"], [...appLayers.slice(0, -1), ...tooling], phoneModules),
]);
