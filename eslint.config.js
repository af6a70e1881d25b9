const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");
const typescriptEslint = require("typescript-eslint");

// From the top layer down. A directory may import only from its own and lower layers.
const LAYERS = [
  ["navigation"],
  ["screens"],
  ["components"],
  ["hooks"],
  ["store"],
  ["database", "services"],
  ["theme", "utils", "modules"],
  ["domain"],
  ["types", "constants"],
];

const toPaths = (directories) =>
  directories.map((directory) => `./${directory}`);
const screenNames = require("node:fs").readdirSync(`${__dirname}/screens`);
const RELEASE_PATHS = [
  ...toPaths(LAYERS.flat()),
  "./App.tsx",
  "./index.ts",
  "./deviceServices.ts",
];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: toPaths(layer),
    from: toPaths(LAYERS.slice(0, index + 1).flat()),
  })),
  ...screenNames.map((name) => ({
    target: `./screens/${name}`,
    from: "./screens",
    except: [`./${name}`],
  })),
  { target: RELEASE_PATHS, from: ["./dev", "./test"] },
  {
    target: [...toPaths(LAYERS.flat()), "./App.tsx"],
    from: "./deviceServices.ts",
  },
];

const BUNDLE_SIZE_IMPORTS = [
  { name: "zod", message: "Import zod/v3, which adds 600 KB less bytecode." },
  {
    name: "lucide-react-native",
    message: "Import lucide-react-native/icons/<name>; the index adds 2 MB.",
  },
];

const HERMES_MISSING_PROPERTIES = [
  { property: "toSorted", message: "Hermes has no Array.prototype.toSorted." },
];

module.exports = defineConfig([
  { ignores: ["build/", "dev/dist/", "ios/", "android/", "**/.expo/"] },
  expoConfig,
  {
    files: ["**/*.ts", "**/*.tsx"],
    extends: [typescriptEslint.configs.strict],
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { ignoreRestSiblings: true, argsIgnorePattern: "^_" },
      ],
      // React Navigation is typed by extending an interface in a global namespace.
      "@typescript-eslint/no-namespace": ["error", { allowDeclarations: true }],
      "@typescript-eslint/no-empty-object-type": [
        "error",
        { allowInterfaces: "with-single-extends" },
      ],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones: importZones }],
      "no-restricted-imports": ["error", { paths: BUNDLE_SIZE_IMPORTS }],
      "no-restricted-properties": ["error", ...HERMES_MISSING_PROPERTIES],
    },
  },
  {
    files: ["domain/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          paths: BUNDLE_SIZE_IMPORTS,
          patterns: ["react*", "expo*", "@react*"],
        },
      ],
      "no-restricted-properties": [
        "error",
        ...HERMES_MISSING_PROPERTIES,
        {
          object: "Date",
          property: "now",
          message: "Take `now` as a parameter.",
        },
      ],
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["test/**"],
    // jest.mock factories and module reloading need require().
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
]);
