export type Clock = () => Date;

/** The real time, or a clock that runs on from `start`. */
export function startClock(start: Date | undefined): Clock {
  const offset = start ? start.getTime() - Date.now() : 0;
  return () => new Date(Date.now() + offset);
}
