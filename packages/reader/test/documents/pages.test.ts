import { expect, test } from "vitest";
import { read } from "../../src";

const options = { now: new Date("2027-03-01T17:00:00Z"), zone: "America/New_York" };
const reading = (html: string) => read([{ text: `<!doctype html>${html}` }], options);
const eventsIn = async (html: string) =>
  (await reading(html)).events.map((event) =>
    [event.title, event.date, event.start, event.venue_name]
      .map(({ value }) => value ?? "-")
      .join(" | "),
  );

const CUMBIA = "Cumbia Club | 2027-03-05 | 22:00 | Salt Cellar";
const node = (fields = {}) => ({
  "@type": "MusicEvent",
  name: "Cumbia Club",
  startDate: "2027-03-05T22:00:00-05:00",
  location: { name: "Salt Cellar" },
  ...fields,
});
const jsonLd = (data) => `<script type="application/ld+json">${JSON.stringify(data)}</script>`;
const jazz = node({ name: "Jazz Night", startDate: "2027-03-06T20:00" });
const stream = (text) =>
  [text.slice(0, 50), text.slice(50)]
    .map((chunk) => `<script>self.__next_f.push([1,${JSON.stringify(chunk)}])</script>`)
    .join("");

test.each(
  Object.entries({
    "JSON-LD in UTC": jsonLd(node({ startDate: "2027-03-06T03:00:00Z" })),
    "JSON-LD with references": jsonLd({
      "@graph": [
        node({ location: { "@id": "#v" } }),
        { "@id": "#v", "@type": "Place", name: "Salt Cellar" },
      ],
    }),
    "JSON-LD with a trailing comma": jsonLd(node({ startDate: "2027-3-5T22:00" })).replace(
      "}}",
      "},}",
    ),
    "local time stamped as UTC": `${jsonLd(node({ startDate: "2027-03-05T22:00:00Z" }))}<h1>Cumbia Club</h1><p>March 5, 10 PM</p>`,
    "a time that only the text gives": `${jsonLd(node({ startDate: "2027-03-05" }))}<h1>Cumbia Club</h1><p>March 5, 10 PM</p>`,
    "a series": `${jsonLd(["03-12", "02-26", "03-05"].map((day) => node({ startDate: `2027-${day}T22:00` })))}<h1>Cumbia Club</h1>`,
    "related events beside it": `${jsonLd([jazz, node()])}<h1>Cumbia Club</h1>`,
    microdata: `<div itemscope itemtype="https://schema.org/Event"><b itemprop="name">Cumbia Club</b><meta itemprop="startDate" content="2027-03-05T22:00"><p itemprop="location" itemscope><i itemprop="name">Salt Cellar</i></p></div>`,
    hCalendar: `<div class="vevent"><b class="summary">Cumbia Club</b><abbr class="dtstart" title="20270305T220000">Fri</abbr><p class="location">Salt Cellar</p></div>`,
    "app data": `<script>window.state = {"event":{"title":"Cumbia Club","start_at":1804302000,"venue":{"name":"Salt Cellar"}}};</script>`,
    "JSON-LD inside a React stream": stream(
      `4:${JSON.stringify({ html: JSON.stringify(node()) })}`,
    ),
    "an add-to-calendar link": `<h1>Cumbia Club</h1><a href="https://calendar.google.com/calendar/render?text=Cumbia+Club&dates=20270306T030000Z/20270306T060000Z&location=Salt+Cellar">Add</a>`,
    "a caption": `<meta property="og:description" content="9 likes, 1 comments - salt on February 28, 2027: &quot;Cumbia Club\nThis Friday 10pm at Salt Cellar&quot;. ">`,
    "visible text": `<nav>Sale ends March 2</nav><h1>Cumbia Club</h1><div>FRI</div><div>5</div><div>MAR</div><p>10 PM</p><dl><dt>Venue</dt><dd>Salt Cellar</dd></dl>`,
  }),
)("%s", async (_, html) => expect(await eventsIn(html)).toEqual([CUMBIA]));

test("a dash in a title does not hide which event the page is about", async () => {
  const title = "Cumbia - Live and Loud";
  const page = `<title>${title}</title>${jsonLd([jazz, node({ name: title })])}`;
  expect(await eventsIn(page)).toEqual([`${title} | 2027-03-05 | 22:00 | Salt Cellar`]);
});

test("a winter offset in summer yields to the printed time", async () => {
  const page = `${jsonLd(node({ startDate: "2027-07-10T20:00:00-05:00" }))}<h1>Cumbia Club</h1><p>July 10, 8 PM</p>`;
  expect(await eventsIn(page)).toEqual(["Cumbia Club | 2027-07-10 | 20:00 | Salt Cellar"]);
});

test.each(["Miami, Florida", "Lyon, France", "TBA", "Address sent by DM"])(
  "%s is no venue",
  async (name) => {
    expect(
      await eventsIn(
        jsonLd(
          node({
            location: { name },
            description: `Location: ${name.startsWith("Address") ? name : "TBA"}`,
          }),
        ),
      ),
    ).toEqual(["Cumbia Club | 2027-03-05 | 22:00 | -"]);
  },
);

test("a listing gives its coming events, marked up or not", async () => {
  const both = [CUMBIA, "Jazz Night | 2027-03-06 | 20:00 | Salt Cellar"];
  const gone = [
    node({ name: "Old", startDate: "2027-01-01" }),
    node({ name: "Off", eventStatus: "EventCancelled" }),
  ];
  expect(await eventsIn(jsonLd([...gone, node(), jazz]))).toEqual(both);
  const card = (title, when) => `<li><h3>${title}</h3><p>${when}</p><p>Venue: Salt Cellar</p></li>`;
  expect(
    await eventsIn(
      `<h1>What we have on</h1><ul>${card("Cumbia Club", "March 5, 10pm")}${card("Jazz Night", "March 6, 8pm")}</ul>`,
    ),
  ).toEqual(both);
});

test("an article with events in its sidebar gives none", async () => {
  const page = `${jsonLd([{ "@type": "NewsArticle" }, node()])}<h1>Rents rise again</h1><p>February 27, 2027</p><aside><h3>Cumbia Club</h3><p>March 5, 10pm</p></aside>`;
  expect(await reading(page)).toMatchObject({ events: [], problems: [] });
});

test.each([
  ["wall", "<title>Log in • Pictures</title><form><input type=password></form>"],
  ["wall", "<p>Verify you are human</p>"],
  ["too_large", "<div>".repeat(600)],
  ["too_large", "x".repeat(9_000_000)],
])("problem %#: %s", async (code, html) => {
  expect(await reading(html)).toMatchObject({ events: [], problems: [{ code }] });
});
