const preset = require("jest-expo/jest-preset");

const ESM_PACKAGES = ["firebase", "@firebase", "devalue"];

module.exports = {
  preset: "jest-expo",
  testTimeout: 60_000,
  transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${ESM_PACKAGES.join("|")}|`),
  ),
};
