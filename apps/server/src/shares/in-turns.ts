const AT_ONCE = 4;

/** Works through the items a few at a time, so that a long line-up floods no site. */
export async function inTurns<T>(items: Iterable<T>, work: (item: T) => Promise<void>) {
  const waiting = [...items];
  async function takeTurns() {
    for (let item = waiting.shift(); item !== undefined; item = waiting.shift()) await work(item);
  }
  await Promise.all(Array.from({ length: AT_ONCE }, takeTurns));
}
