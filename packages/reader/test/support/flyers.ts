import type { Sheet, Words } from "./render";

interface Flyer extends Sheet {
  /** What a reader on March 1, 2027 should find. */
  events: Record<string, string | null>[];
}

const event = (
  title: string,
  date: string,
  start: string | null,
  venue_name: string | null,
  more = {},
) => ({
  title,
  date: `2027-${date}`,
  start,
  venue_name,
  ...more,
});

const rows = <Row>(items: Row[], words: (item: Row, index: number) => Words[]) =>
  items.flatMap(words);

export const FLYERS = {
  club: {
    words: [
      { text: "SALT CELLAR PRESENTS", y: 120, size: 34, spacing: 6 },
      { text: "CUMBIA", y: 350, size: 230, face: "poster", ink: "#ffd23f" },
      { text: "CLUB", y: 590, size: 230, face: "poster", ink: "#ffd23f" },
      { text: "WITH DJ NUBE", y: 790 },
      { text: "FRIDAY MARCH 5 • 10PM-2AM", y: 960, size: 56 },
      { text: "$10 ADV / $15 DOOR • 21+", y: 1040, size: 40 },
      { text: "SALT CELLAR", y: 1170, size: 52 },
      { text: "176 NW 24TH ST, MIAMI, FL 33127", y: 1235, size: 34 },
    ],
    events: [
      event("Cumbia Club", "03-05", "22:00", "Salt Cellar", {
        end: "02:00",
        address: "176 NW 24th St, Miami, FL 33127",
        price_text: "$10 adv / $15 door",
      }),
    ],
  },
  spanish: {
    ground: "#f6e7cb",
    ink: "#5a1414",
    words: [
      { text: "Noche de", y: 300, size: 150, face: "serif" },
      { text: "Boleros", y: 480, size: 150, face: "serif" },
      { text: "Celebramos 7 años", y: 660, face: "sans" },
      { text: "Sábado 20 de marzo", y: 880, size: 60, face: "serif" },
      { text: "20 HS", y: 965, size: 60, face: "serif" },
      { text: "en Teatro Coral", y: 1100, size: 50, face: "sans" },
      { text: "Entrada libre", y: 1220, size: 38, face: "sans" },
    ],
    events: [event("Noche de Boleros", "03-20", "20:00", "Teatro Coral", { price_text: "Free" })],
  },
  stackedDate: {
    ground: "#0b6e4f",
    words: [
      { text: "FRI", x: 100, y: 110, size: 70, face: "poster" },
      { text: "26", x: 80, y: 230, size: 150, face: "poster" },
      { text: "MAR", x: 85, y: 350, size: 70, face: "poster" },
      { text: "Disco Tropical", y: 680, size: 140, face: "script", ink: "#ffe8f0" },
      { text: "DOORS 8 / SHOW 9PM", y: 1020, size: 50, face: "mono" },
      { text: "@ CLUB NEBLINA", y: 1130, size: 50, face: "mono" },
    ],
    events: [event("Disco Tropical", "03-26", "21:00", "Club Neblina")],
  },
  weekly: {
    height: 1080,
    ground: "#ffffff",
    ink: "#111111",
    words: [
      { text: "DOMINO NIGHT", y: 330, size: 96, spacing: 14 },
      { text: "EVERY TUESDAY", y: 560, size: 58, face: "sans" },
      { text: "7-10 PM", y: 640, size: 58, face: "sans" },
      { text: "live at the", y: 830, size: 40, face: "sans" },
      { text: "Marea Social Hall", y: 885, size: 44, face: "sans" },
    ],
    events: [event("Domino Night", "03-02", "19:00", "Marea Social Hall", { end: "22:00" })],
  },
  noTime: {
    ground: "#b3202c",
    words: [
      { text: "TAKING BACK SUNDAY", y: 400, size: 120, face: "poster" },
      { text: "with special guests The Mangroves", y: 540, size: 40, face: "sans" },
      { text: "4.17", y: 850, size: 110, face: "mono" },
      { text: "FREE BEFORE 11", y: 1000, size: 40 },
      { text: "THE BANDSHELL", y: 1150, size: 56 },
    ],
    events: [event("Taking Back Sunday", "04-17", null, "The Bandshell")],
  },
  lineUp: {
    ground: "#10243e",
    words: [
      { text: "THIS WEEK AT SALT CELLAR", y: 150, size: 76, face: "poster" },
      ...rows(
        [
          ["THU 3/4", "Open Mic", "8PM"],
          ["FRI 3/5", "Cumbia Club", "10PM"],
          ["SAT 3/6", "Vinyl Social", "9PM"],
        ],
        ([date, title, time], index) => [
          { text: date, x: 60, y: 450 + 220 * index, face: "mono", ink: "#7ee8fa" },
          { text: title, x: 350, y: 450 + 220 * index, size: 64 },
          { text: time, x: 890, y: 450 + 220 * index, face: "mono" },
        ],
      ),
    ],
    events: [
      event("Open Mic", "03-04", "20:00", "Salt Cellar"),
      event("Cumbia Club", "03-05", "22:00", "Salt Cellar"),
      event("Vinyl Social", "03-06", "21:00", "Salt Cellar"),
    ],
  },
  monthPrintedOnce: {
    ground: "#fff4e0",
    ink: "#20201e",
    words: [
      { text: "APRIL", y: 130, size: 140, face: "poster" },
      { text: "at Teatro Coral", y: 260, size: 48, face: "serif" },
      ...rows(
        [
          ["02", "Son Cubano"],
          ["10", "Comedy Hour"],
          ["16", "Tango Lab"],
          ["24", "Jazz Trio"],
        ],
        ([day, title], index) => [
          { text: day, x: 150, y: 450 + 170 * index, size: 80, face: "poster", ink: "#c2410c" },
          { text: title, x: 330, y: 450 + 170 * index, size: 60, face: "serif" },
        ],
      ),
      { text: "All shows 8pm", y: 1220, face: "sans" },
    ],
    events: [
      event("Son Cubano", "04-02", "20:00", "Teatro Coral"),
      event("Comedy Hour", "04-10", "20:00", "Teatro Coral"),
      event("Tango Lab", "04-16", "20:00", "Teatro Coral"),
      event("Jazz Trio", "04-24", "20:00", "Teatro Coral"),
    ],
  },
  twoColumns: {
    height: 1080,
    ground: "#2d0b3a",
    words: [
      { text: "AT HOTEL CORALINA", y: 110, size: 60 },
      ...rows(
        [
          ["Pool Party", "March 6, 1pm"],
          ["Drag Brunch", "March 7, 11am"],
          ["Salsa Social", "March 12, 9pm"],
          ["Movie Night", "March 18, 8pm"],
        ],
        ([title, when], index) => [
          {
            text: title,
            x: 70 + 520 * (index % 2),
            y: 380 + 330 * (index >> 1),
            size: 66,
            face: "serif",
          },
          {
            text: when,
            x: 70 + 520 * (index % 2),
            y: 460 + 330 * (index >> 1),
            size: 40,
            face: "sans",
          },
        ],
      ),
    ],
    events: [
      event("Pool Party", "03-06", "13:00", "Hotel Coralina"),
      event("Drag Brunch", "03-07", "11:00", "Hotel Coralina"),
      event("Salsa Social", "03-12", "21:00", "Hotel Coralina"),
      event("Movie Night", "03-18", "20:00", "Hotel Coralina"),
    ],
  },
  calendarGrid: {
    width: 1400,
    height: 1100,
    ground: "#ffffff",
    ink: "#1b1b1b",
    words: [
      { text: "MARCH 2027 AT SALT CELLAR", y: 70, size: 70, face: "poster" },
      ...rows(["SUN", "MON", "TUE", "WED", "THU", "FRI", "SAT"], (text, index) => [
        { text, x: 20 + 197 * index, y: 170, size: 28 },
      ]),
      ...rows(
        Array.from({ length: 31 }, (_, index) => index + 1),
        (day) => {
          const [x, y] = [20 + 197 * (day % 7), 240 + 170 * Math.floor(day / 7)];
          const booked =
            { 4: ["Open Mic", "8pm"], 13: ["Vinyl Social", "9pm"], 26: ["Jazz Trio", "7pm"] }[
              day
            ] ?? [];
          return [
            { text: String(day), x, y, size: 32 },
            ...booked.map((text, line): Words => ({
              text,
              x,
              y: y + 50 + 36 * line,
              size: 27,
              face: "sans",
            })),
          ];
        },
      ),
    ],
    events: [
      event("Open Mic", "03-04", "20:00", "Salt Cellar"),
      event("Vinyl Social", "03-13", "21:00", "Salt Cellar"),
      event("Jazz Trio", "03-26", "19:00", "Salt Cellar"),
    ],
  },
  tour: {
    ground: "#1f2a1c",
    words: [
      { text: "THE MANGROVES", y: 250, size: 150, face: "poster" },
      ...rows(
        [
          "APR 9 - TAMPA, FL - PALMA HALL",
          "APR 10 - ORLANDO, FL - LAGO THEATER",
          "APR 11 - MIAMI, FL - SALT CELLAR",
        ],
        (text, index) => [{ text, y: 700 + 110 * index, size: 42, face: "mono" }],
      ),
    ],
    events: [
      event("The Mangroves", "04-09", null, "Palma Hall", { address: "Tampa, FL" }),
      event("The Mangroves", "04-10", null, "Lago Theater"),
      event("The Mangroves", "04-11", null, "Salt Cellar", { address: "Miami, FL" }),
    ],
  },
  menu: {
    ground: "#fdf6ec",
    ink: "#222222",
    words: [
      { text: "COCKTAILS", y: 150, size: 110, face: "serif" },
      ...rows(
        [
          ["Mojito", "12.25"],
          ["Daiquiri", "11.25"],
          ["Sunday Spritz", "9.25"],
          ["Cuba Libre", "10.25"],
        ],
        ([drink, price], index) => [
          { text: drink, x: 150, y: 400 + 140 * index, face: "sans" },
          { text: price, x: 800, y: 400 + 140 * index, face: "sans" },
        ],
      ),
      { text: "Open Mon-Sat 5pm-1am", y: 1200, size: 36, face: "sans" },
    ],
    events: [],
  },
  logo: {
    height: 1080,
    words: [{ text: "Salt Cellar", y: 540, size: 160, face: "script" }],
    events: [],
  },
} satisfies Record<string, Flyer>;
