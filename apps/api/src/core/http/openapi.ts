import { createRoute, type RouteConfig } from "@hono/zod-openapi";
import { type Endpoint, errorSchema } from "@rtgo/shared";
import { z } from "zod";

const json = (schema: z.ZodType) => ({ "application/json": { schema } });
const uploadSchema = z.object({ file: z.file().meta({ type: "string", format: "binary" }) });

function describeBody({ body, upload, form }: Endpoint) {
  if (form) {
    const types = ["application/x-www-form-urlencoded", "multipart/form-data"];
    return {
      required: true,
      content: Object.fromEntries(types.map((type) => [type, { schema: form }])),
    };
  }
  if (upload)
    return { required: true, content: { "multipart/form-data": { schema: uploadSchema } } };
  return body && { required: true, content: json(body) };
}

function describeSuccess({ response }: Endpoint): RouteConfig["responses"] {
  if (!response) return { 204: { description: "Done" } };
  if (response === "page") return { 200: { description: "An HTML page, as each refusal is too" } };
  if (response === "file") return { 200: { description: "The file" } };
  return { 200: { description: "Done", content: json(response) } };
}

/** The route that both validates and documents an endpoint. */
export const describeEndpoint = (name: string, endpoint: Endpoint): RouteConfig =>
  createRoute({
    operationId: name,
    method: endpoint.method,
    path: endpoint.path,
    summary: endpoint.summary,
    "x-access": endpoint.access,
    security: endpoint.access === "open" ? [] : [{ bearer: [] }],
    request: { params: endpoint.params, query: endpoint.query, body: describeBody(endpoint) },
    responses: {
      ...describeSuccess(endpoint),
      default: { description: "Refused", content: json(z.object({ error: errorSchema })) },
    },
  });
