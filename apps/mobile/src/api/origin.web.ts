/** The server that serves the web app is its API too. */
export const ORIGIN = window.location.origin;
