import { initialsOf } from "./initials";

test.each([
  ["Ana María Ruiz", "AR"],
  ["élodie", "É"],
  ["ben_soto", "BS"],
  ["Camila (sample)", "C"],
  ["🌴 Leo Díaz 🌴", "LD"],
  ["🌴", "🌴"],
])("%s is %s", (name, initials) => expect(initialsOf(name)).toBe(initials));
