const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ["<rootDir>/test/phone"],
  testMatch: ["**/*.test.ts?(x)"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  // These are published as ES modules or untranspiled source.
  transformIgnorePatterns: [
    "/node_modules/(?!react-native|@react-native|expo|@expo|standard-navigation|@shopify/flash-list|gifted-charts-core|nanoid|@noble|@exodus|@point-of-sale)",
    "/node_modules/@react-native/babel-preset/",
  ],
});

// On a cold cache, the first test to open the app waits for Babel to transform all of it.
module.exports = { projects: ["android", "ios"].map(project), maxWorkers: 2, testTimeout: 900_000 };
