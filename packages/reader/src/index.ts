export * from "./types";
export { matchVenue, type VenueMatch } from "./known-venues";
export { LIMITS } from "./limits";
export { read, warmUp } from "./read";
export { SIMILAR_TITLE, titleSimilarity } from "./similarity";
export { imageFormat } from "./sniff";
export { findDates } from "./words/find-dates";
export { classify } from "./words/topics";
