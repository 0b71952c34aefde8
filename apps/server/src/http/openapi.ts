import { endpoints, RefusalBody, type Endpoint } from "@city-events/core";
import { OpenAPIHono } from "@hono/zod-openapi";
import { z } from "zod";

const as = (type: string, schema: object) => ({ content: { [type]: { schema } } });

export function openApiDocument(): object {
  const api = new OpenAPIHono();
  api.openAPIRegistry.registerComponent("securitySchemes", "session", {
    type: "http",
    scheme: "bearer",
  });
  for (const [subject, group] of Object.entries(endpoints)) {
    for (const [name, endpoint] of Object.entries<Endpoint>(group)) {
      const { method, path, summary, access, params, query, body, form, response } = endpoint;
      // Only zod's own converter knows what a file is.
      const fields = form && z.toJSONSchema(form, { io: "input", target: "openapi-3.0" });
      const sent = body
        ? as("application/json", body)
        : fields && as("multipart/form-data", fields);
      const session = { session: [] };
      api.openAPIRegistry.registerPath({
        method,
        path,
        summary,
        description: access === "editor" ? "Editors only." : undefined,
        operationId: `${subject}.${name}`,
        tags: [subject],
        security: { public: [], optional: [{}, session], user: [session], editor: [session] }[
          access
        ],
        request: { params, query, body: sent && { required: true, ...sent } },
        responses: {
          [endpoint.status ?? 200]: {
            description: summary,
            ...(response && as("application/json", response)),
          },
          "4XX": { description: "A refusal", ...as("application/json", RefusalBody) },
        },
      });
    }
  }
  return api.getOpenAPI31Document({
    openapi: "3.1.0",
    info: { title: "City Events API", version: "1" },
    servers: [{ url: "/api" }],
  });
}
