import { eq } from "drizzle-orm";
import { only, type Db } from "../platform/database/db";
import { images } from "../platform/database/schema/catalog";

export const POSTER_PATH = "/api/posters/";

/** Stores an image as it is given, and gives the `poster_url` that serves it. */
export async function insertImage(db: Db, image: typeof images.$inferInsert): Promise<string> {
  return POSTER_PATH + only(await db.insert(images).values(image).returning({ id: images.id })).id;
}

export async function findImage(db: Db, id: string) {
  const [image] = await db.select().from(images).where(eq(images.id, id));
  return image;
}
