import { startPostgres } from "./postgres";

export default async function setup(project) {
  const postgres = await startPostgres();
  project.provide("postgresUrl", postgres.url);
  return () => postgres.remove();
}
