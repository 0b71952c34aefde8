// expo-share-intent keeps only the images or only the text of a share that has both. This makes
// the native side keep the images, and leave the text in a file that device/share-intake.ts reads.
const { withFinalizedMod, withMainActivity } = require("expo/config-plugins");
const { readFile, writeFile } = require("node:fs/promises");
const { join } = require("node:path");

const CAPTION_FILE = "share-caption.txt";

const KOTLIN = `
  override fun onNewIntent(intent: android.content.Intent) {
    keepShareCaption(intent)
    super.onNewIntent(intent)
  }

  private fun keepShareCaption(share: android.content.Intent?) {
    if (share?.type == null) return
    val caption = share.extras?.getCharSequence(android.content.Intent.EXTRA_TEXT) ?: ""
    runCatching { java.io.File(cacheDir, "${CAPTION_FILE}").writeText(caption.toString()) }
  }
`;

const SWIFT = `
  private func keepShareCaption(of content: NSExtensionItem) async -> [NSItemProvider]? {
    guard let all = content.attachments else { return nil }
    let images = all.filter { $0.hasItemConformingToTypeIdentifier(imageContentType) }
    if images.isEmpty { return all }
    var lines = [content.attributedContentText?.string ?? ""]
    for other in all where !images.contains(other) {
      if let link = try? await other.loadItem(forTypeIdentifier: urlContentType) as? URL {
        if !link.isFileURL { lines.append(link.absoluteString) }
      } else if let text = try? await other.loadItem(forTypeIdentifier: textContentType) as? String {
        if !lines.contains(text) { lines.append(text) }
      }
    }
    if let folder = FileManager.default.containerURL(
      forSecurityApplicationGroupIdentifier: hostAppGroupIdentifier)
    {
      try? lines.joined(separator: "\\n").write(
        to: folder.appendingPathComponent("${CAPTION_FILE}"), atomically: true, encoding: .utf8)
    }
    content.attachments = images
    return images
  }
`;

/** Applies each [pattern, replacement], and stops the build if a template has changed under it. */
function patched(source, changes) {
  if (source.includes("keepShareCaption")) return source;
  return changes.reduce((text, [pattern, replacement]) => {
    if (!pattern.test(text)) throw new Error(`with-share-caption found no ${pattern} to change.`);
    return text.replace(pattern, replacement);
  }, source);
}

function withAndroidCaption(config) {
  return withMainActivity(config, (mod) => {
    mod.modResults.contents = patched(mod.modResults.contents, [
      [/ +super\.onCreate\(/, (call) => `    keepShareCaption(intent)\n${call}`],
      [/\}\s*$/, () => `${KOTLIN}}\n`],
    ]);
    return mod;
  });
}

function withIosCaption(config) {
  const change = async (mod) => {
    const path = join(
      mod.modRequest.platformProjectRoot,
      "CityEventsShare/ShareViewController.swift",
    );
    const source = patched(await readFile(path, "utf8"), [
      [
        /let attachments = content\.attachments\b/,
        "let attachments = await keepShareCaption(of: content)",
      ],
      [/\n +private func handleViewLoad\(\)/, (heading) => SWIFT + heading],
    ]);
    await writeFile(path, source);
    return mod;
  };
  return withFinalizedMod(config, ["ios", change]);
}

module.exports = (config) => withIosCaption(withAndroidCaption(config));
