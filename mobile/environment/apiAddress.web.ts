/** The API serves the browser build. */
export const API_ADDRESS: string = window.location.origin;
