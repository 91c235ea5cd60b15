const { createHash } = require("node:crypto");
const { readFileSync } = require("node:fs");
const { createTransformer } = require("babel-jest");
const preset = require("jest-expo/jest-preset");
const { transform } = require("sucrase");

const babel = createTransformer(preset.transform["\\.[jt]sx?$"][1]);

// Sucrase is many times faster, but knows neither React Native's Flow nor Expo's Babel plugins.
const NEEDS_BABEL = /@flow|@noflow|["']use dom["']|jest\.mock\(/;
// The libraries' worklets run as plain functions here. The app's need their dependencies listed.
const hasOwnWorklets = (source, path) =>
  !path.includes("node_modules") && source.includes("react-native-reanimated");
const REACT_NATIVE = /node_modules[\\/]@?react-native[\\/]/;

const TOOLS = createHash("sha1")
  .update(readFileSync(__filename))
  .update(require("sucrase/package.json").version)
  .update(require("expo/package.json").version);

exports.getCacheKey = (source, path) => TOOLS.copy().update(path).update(source).digest("hex");

exports.process = (source, path, options) => {
  if (REACT_NATIVE.test(path) || NEEDS_BABEL.test(source) || hasOwnWorklets(source, path)) {
    return babel.process(source, path, options);
  }
  const syntax = path.endsWith(".ts") ? ["typescript"] : ["typescript", "jsx"];
  const { code } = transform(source, {
    filePath: path,
    transforms: [...syntax, "imports"],
    keepUnusedImports: path.endsWith(".js"),
    jsxRuntime: "automatic",
    production: true,
    disableESTransforms: true,
  });
  return { code };
};
