const preset = require("jest-expo/jest-preset");

const ESM_PACKAGES = ["firebase", "@firebase", "devalue"];

module.exports = {
  preset: "jest-expo",
  roots: ["<rootDir>/src", "<rootDir>/../test/phone"],
  setupFiles: ["<rootDir>/../test/phone/removeApisMissingInHermes.js"],
  // The default leaves one core unused, which is half of a two-core machine.
  maxWorkers: 2,
  testTimeout: 60_000,
  transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${ESM_PACKAGES.join("|")}|`),
  ),
};
