import { ENDPOINTS } from "@rtgo/shared";

/** Each object in a JSON Schema, by its path, with the fields that it requires. */
function objectsOf(schema, path, named = schema.$defs) {
  if (schema.$ref) return objectsOf(named[schema.$ref.split("/").at(-1)], path, named);
  const { properties, required = [], items, anyOf = [], oneOf = [], allOf = [] } = schema;
  const inner = [
    ...[...anyOf, ...oneOf, ...allOf].flatMap((option) => objectsOf(option, path, named)),
    ...(items ? objectsOf(items, `${path}[]`, named) : []),
  ];
  if (!properties) return inner;
  // A constant field tells the options of a union apart.
  const tag = Object.values(properties).find((field) => "const" in field);
  const own = tag ? `${path}(${tag.const})` : path;
  const nested = Object.entries(properties).flatMap(([name, field]) =>
    objectsOf(field, `${own}.${name}`, named),
  );
  return [[own, required], ...inner, ...nested];
}

/** The fields that each JSON answer always has (`output`), or can't be parsed without (`input`). */
export function answerFields(io: "input" | "output"): Record<string, string[]> {
  const objects = Object.entries(ENDPOINTS).flatMap(([name, { response }]) =>
    typeof response === "object"
      ? objectsOf(response.toJSONSchema({ io, unrepresentable: "any" }), name)
      : [],
  );
  return Object.fromEntries(objects);
}
