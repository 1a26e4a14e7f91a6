/** The API serves the web build, so they share an origin. */
export function apiOrigin() {
  return window.location.origin;
}
