/** The Date header has whole seconds and arrives late, so smaller gaps are noise. */
const TOLERANCE_MS = 5000;
let offset = 0;

/** The server's time, which stays right when the phone's clock is not. */
export function now(): Date {
  return new Date(Date.now() + offset);
}

export function followServerClock(dateHeader: string | null) {
  const gap = Date.parse(dateHeader ?? "") - Date.now();
  if (Math.abs(gap - offset) > TOLERANCE_MS) offset = gap;
}
