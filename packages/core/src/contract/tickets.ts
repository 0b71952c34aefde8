export const ticketEndpoints = {};
