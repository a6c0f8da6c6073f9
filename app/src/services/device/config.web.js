/** The server that served this page. */
export const apiUrl = window.location.origin;
