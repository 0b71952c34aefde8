import { anyOf, list } from "./spans";

function numbered(rows: string[], first: number): Map<string, number> {
  return new Map(rows.flatMap((row, index) => list(row).map((word) => [word, first + index])));
}

export const MONTHS = numbered(
  [
    "january, jan, enero, ene",
    "february, feb, febrero",
    "march, mar, marzo",
    "april, apr, abril, abr",
    "may, mayo",
    "june, jun, junio",
    "july, jul, julio",
    "august, aug, agosto, ago",
    "september, sept, sep, septiembre, setiembre",
    "october, oct, octubre",
    "november, nov, noviembre",
    "december, dec, diciembre, dic",
  ],
  1,
);

/** 0 is Sunday. */
export const WEEKDAYS = numbered(
  [
    "sunday, sun, domingo, dom",
    "monday, mon, lunes, lun",
    "tuesday, tues, tue, martes",
    "wednesday, weds, wed, miercoles, mier, mie",
    "thursday, thurs, thur, thu, jueves, jue",
    "friday, fri, viernes, vier, vie",
    "saturday, sat, sabado, sab",
  ],
  0,
);

/** Which of a month's Fridays. The fifth stands for the last. */
export const WEEKS_OF_MONTH = numbered(
  [
    "first, 1st, primer, primeros",
    "second, 2nd, segundo, segundos",
    "third, 3rd, tercer, terceros",
    "fourth, 4th, cuarto, cuartos",
    "last, final, ultimo, ultimos",
  ],
  1,
);

export const DAYS_AHEAD = numbered(
  [
    "today, tonight, tonite, 2nite, this evening, this afternoon, hoy, esta noche, esta tarde",
    "tomorrow, tomorrow night, tmrw, tmr, tmw, manana",
    "day after tomorrow, pasado manana",
  ],
  0,
);

export const HOLIDAYS = new Map([
  ["nye", { month: 12, day: 31 }],
  ["new year's eve", { month: 12, day: 31 }],
  ["new years eve", { month: 12, day: 31 }],
  ["nochevieja", { month: 12, day: 31 }],
  ["christmas eve", { month: 12, day: 24 }],
  ["nochebuena", { month: 12, day: 24 }],
  ["halloween night", { month: 10, day: 31 }],
  ["valentine's day", { month: 2, day: 14 }],
  ["fourth of july", { month: 7, day: 4 }],
  ["4th of july", { month: 7, day: 4 }],
  ["cinco de mayo", { month: 5, day: 5 }],
]);

export const HOUR_WORDS = numbered(
  [
    "one, una",
    "two, dos",
    "three, tres",
    "four, cuatro",
    "five, cinco",
    "six, seis",
    "seven, siete",
    "eight, ocho",
    "nine, nueve",
    "ten, diez",
    "eleven, once",
    "twelve, doce",
  ],
  1,
);

export const MONTH = anyOf(MONTHS.keys());
export const WEEKDAY = anyOf(WEEKDAYS.keys());
export const FULL_WEEKDAY = anyOf(
  [...WEEKDAYS.keys()].filter((word) => word.length > 4 && word !== "thurs"),
);
export const THROUGH = String.raw`(?:-+|~|>|→|to|thru|through|until|'?till?|al|a|hasta(?: el)?)`;
