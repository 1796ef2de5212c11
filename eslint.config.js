const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

/** In each list, a layer may import only the layers after it. */
const LAYER_LISTS = [
  ["app", "src/domains", "src/components", "src/hooks", "src/store", "src/services"].map(
    (layer) => `frontend/${layer}`,
  ),
  ["api", "domains", "auth", "db"].map((layer) => `backend/src/${layer}`),
];

const layerZones = LAYER_LISTS.flatMap((layers) =>
  layers.slice(1).map((target, index) => ({ target, from: layers.slice(0, index + 1) })),
);

const SHIPPED_WORKSPACES = ["core", "connectors", "backend", "frontend"];

/** Limits `files` to importing the named workspaces. */
function allowWorkspaces(files, allowed) {
  const group = [...SHIPPED_WORKSPACES, "dev"]
    .filter((name) => !allowed.includes(name))
    .map((name) => `@bielora/${name}`);
  return { files, rules: { "no-restricted-imports": ["error", { patterns: [{ group }] }] } };
}

module.exports = defineConfig([
  { ignores: ["**/dist", "**/.expo", "dev/.run", "test-results"] },
  expoConfig,
  {
    settings: {
      "import/resolver": { typescript: { project: __dirname } },
      "import/internal-regex": "^@bielora/",
      "import/ignore": ["node_modules"],
    },
    rules: {
      // tsc reports these, much faster.
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/order": [
        "error",
        {
          groups: ["builtin", ["external", "internal"], ["parent", "sibling", "index"]],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
      "import/no-restricted-paths": [
        "error",
        {
          basePath: __dirname,
          zones: [...layerZones, { target: SHIPPED_WORKSPACES, from: ["dev", "test", "scripts"] }],
        },
      ],
      "no-nested-ternary": "error",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", varsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["test/**", "**/*.test.*"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["{core,frontend}/**"],
    ignores: ["**/*.test.*"],
    rules: {
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: "Hermes lacks it. Use sortBy from es-toolkit." },
        {
          object: "router",
          property: "push",
          message: "A double tap pushes twice. Use router.navigate.",
        },
      ],
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  allowWorkspaces(["core/**"], []),
  allowWorkspaces(["connectors/**", "backend/**", "frontend/**"], ["core"]),
  allowWorkspaces(["backend/src/index.ts"], ["core", "connectors"]),
]);
