export type ImageFormat = "jpeg" | "png" | "webp" | "gif" | "avif" | "heic";

const SIGNATURES: [ImageFormat, RegExp][] = [
  ["jpeg", /^\xff\xd8\xff/],
  ["png", /^\x89PNG/],
  ["webp", /^RIFF.{4}WEBP/s],
  ["gif", /^GIF8[79]a/],
  ["avif", /^.{4}ftyp.{0,24}avi[fs]/s],
  ["heic", /^.{4}ftyp(?:hei[cxms]|hev[cx]|m[is]f1)/s],
];

export function imageFormat(bytes: Uint8Array): ImageFormat | undefined {
  const head = Buffer.from(bytes.subarray(0, 40)).toString("latin1");
  return SIGNATURES.find(([, signature]) => signature.test(head))?.[0];
}
