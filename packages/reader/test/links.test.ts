import { describe, expect, it } from "vitest";
import { cleanLink, findLink, findLinks, withoutLinks } from "../src/links";

describe("cleanLink", () => {
  it.each([
    ["https://a.example/e?utm_source=x&id=7&utm-medium=y&igsh=z", "https://a.example/e?id=7"],
    ["https://a.example/e?fbclid=1&aff=share#tickets", "https://a.example/e#tickets"],
    ["https://a.example/e?sig=a%20b+c&affiliate=1", "https://a.example/e?sig=a%20b+c&affiliate=1"],
    ["a.example/e", "https://a.example/e"],
    ["https://l.instagram.com/?u=https%3A%2F%2Fa.example%2Fe%3Faff%3D1", "https://a.example/e"],
    ["javascript:alert(1)", null],
    ["https://bank.example@a.example/", null],
    [`https://a.example/${"x".repeat(3000)}`, null],
    ["", null],
  ])("%s", (link, cleaned) => expect(cleanLink(link)).toBe(cleaned));

  it("resolves against a page", () => {
    expect(cleanLink("poster.jpg", "https://a.example/e/1")).toBe("https://a.example/e/poster.jpg");
  });
});

describe("links in prose", () => {
  it.each([
    ["Come! (https://a.example/e).", "https://a.example/e"],
    ["https://a.example/Salsa_(dance), see you", "https://a.example/Salsa_(dance)"],
    ["Tix https://a.example/e🎉🎉", "https://a.example/e"],
    ["Get it: https://apps.apple.com/app/id1 then https://a.example/e", "https://a.example/e"],
    ["RSVP example.com/salsa", "https://example.com/salsa"],
    ["WWW.EXAMPLE.COM", "https://www.example.com/"],
    ["Write to door@example.com, $10adv./$15 door, 8p.m./9p.m.", null],
  ])("%s", (text, link) => expect(findLink(text)).toBe(link));

  it("lists a link once, and can leave links out", () => {
    const text = "Salsa https://a.example/e?aff=1 https://a.example/e";
    expect(findLinks(text)).toEqual(["https://a.example/e"]);
    expect(withoutLinks(text).trim()).toBe("Salsa");
  });
});
