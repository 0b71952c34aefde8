import type { EventCandidate, ReaderInput } from "@city-events/reader";
import { insertImage } from "../../catalog/image-queries";
import type { Platform } from "../../platform/platform";
import type { Cut } from "./messages";
import type { ReaderProcess } from "./reader-process";
import { fetchInput } from "./sources";

export type PosterSource = NonNullable<EventCandidate["poster"]>;

/** Makes each poster of one share once, and stores it for its owner's eyes only. */
export class Posters {
  private readonly making = new Map<string, Promise<void>>();
  private readonly urls = new Map<string, string>();

  constructor(
    private readonly ctx: Platform & { reader: ReaderProcess },
    private readonly ownerId: string,
  ) {}

  urlOf(source: PosterSource | null): string | null {
    return this.urls.get(JSON.stringify(source)) ?? null;
  }

  /** A poster that cannot be made is left out: the event matters more. */
  make(source: PosterSource, inputs: ReaderInput[], signal: AbortSignal): Promise<void> {
    const key = JSON.stringify(source);
    const made =
      this.making.get(key) ??
      this.store(source, inputs, signal).then(
        (url) => void (url && this.urls.set(key, url)),
        (err) => {
          this.making.delete(key);
          this.ctx.log.warn({ err }, "poster not made");
        },
      );
    this.making.set(key, made);
    return made;
  }

  private async store(source: PosterSource, inputs: ReaderInput[], signal: AbortSignal) {
    const { db, now, reader, fetcher } = this.ctx;
    const original =
      "url" in source ? await fetchInput(fetcher, source.url, signal) : inputs[source.input];
    if (signal.aborted) return null;
    const cut: Cut = "url" in source ? { crop: null } : source;
    const bytes = original && "bytes" in original && (await reader.cutPoster(original.bytes, cut));
    if (!bytes) return null;
    return insertImage(db, {
      bytes,
      media_type: "image/jpeg",
      owner_id: this.ownerId,
      created_at: now(),
    });
  }
}
