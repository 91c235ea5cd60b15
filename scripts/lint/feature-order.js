// A lint rule. Its option lists each app's features, lowest first. A feature imports only those
// below it, and the server's core imports none.
import { dirname, resolve, sep } from "node:path";

const slashed = (path) => path.replaceAll(sep, "/");

/** "core", the name of a feature, or undefined for a file that is in neither. */
function partOf(path, root) {
  const [folder, feature, file] = slashed(path).split(`/${root}/`)[1]?.split("/") ?? [];
  if (folder === "core") return folder;
  return folder === "features" && (file || !feature?.includes(".")) ? feature : undefined;
}

function create(context) {
  const { filename, options } = context;
  const [root, features] = Object.entries(options[0]).find(([app]) => partOf(filename, app)) ?? [];
  if (!root) return {};
  const order = ["core", ...features];
  const own = partOf(filename, root);

  function checkImport({ source }) {
    if (!source?.value?.startsWith(".")) return;
    const imported = partOf(resolve(dirname(filename), source.value), root);
    if (order.indexOf(imported) <= order.indexOf(own)) return;
    context.report({
      node: source,
      message: `${own} stands below ${imported}, and may not import it.`,
    });
  }

  if (!order.includes(own)) {
    const message = `Give ${own} its place in the order of features in .oxlintrc.json.`;
    return { Program: (node) => context.report({ node, message }) };
  }
  return {
    ImportDeclaration: checkImport,
    ImportExpression: checkImport,
    ExportAllDeclaration: checkImport,
    ExportNamedDeclaration: checkImport,
  };
}

export default {
  meta: { name: "project" },
  rules: { "feature-order": { meta: { schema: [{ type: "object" }] }, create } },
};
