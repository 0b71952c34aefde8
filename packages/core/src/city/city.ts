import { distanceMeters, type Point } from "../rules/distance";
import { fold } from "../rules/text";
import miami from "./miami.json";

export interface Neighborhood extends Point {
  id: string;
  name: string;
  nicknames: string[];
}

export const CITY = miami;
export const NEIGHBORHOODS: Neighborhood[] = miami.neighborhoods;

const NEAREST_CENTRE_WITHIN_METERS = 8000;

const byIdOrName = new Map(
  NEIGHBORHOODS.flatMap((hood) => {
    const names = [hood.name, ...hood.name.split(/ [&/] /), ...hood.nicknames];
    return [hood.id, ...names.map(fold)].map((key) => [key, hood] as const);
  }),
);

/** By id, name or nickname. */
export function findNeighborhood(key: string | null | undefined): Neighborhood | undefined {
  return key ? (byIdOrName.get(key) ?? byIdOrName.get(fold(key))) : undefined;
}

export function nearestNeighborhood(point: Point): Neighborhood | undefined {
  let nearest: Neighborhood | undefined;
  let least = NEAREST_CENTRE_WITHIN_METERS;
  for (const hood of NEIGHBORHOODS) {
    const meters = distanceMeters(point, hood);
    if (meters < least) [nearest, least] = [hood, meters];
  }
  return nearest;
}
