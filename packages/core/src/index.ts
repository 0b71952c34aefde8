export * from "./city/city";
export * from "./rules/distance";
export * from "./rules/text";
export * from "./rules/topics";
export * from "./rules/zoned-time";
