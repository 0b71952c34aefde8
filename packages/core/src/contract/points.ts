export const pointEndpoints = {};
