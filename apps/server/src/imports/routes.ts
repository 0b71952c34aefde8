import { endpoints } from "@city-events/core";
import { route, type Route } from "../http/route";
import { listImports } from "./queries";
import { importFile } from "./service";
import { undoImport } from "./undo-service";

export const importRoutes: Route[] = [
  route(endpoints.imports.upload, ({ ctx, viewer, query, form: { file } }) =>
    importFile(ctx, {
      kind: query.kind,
      map: query.map,
      dryRun: query.dry_run,
      file,
      fileName: file.name,
      editorId: viewer.id,
    }),
  ),
  route(endpoints.imports.list, async ({ ctx }) => ({ items: await listImports(ctx.db) })),
  route(endpoints.imports.undo, ({ ctx, params }) => undoImport(ctx, params.id)),
];
