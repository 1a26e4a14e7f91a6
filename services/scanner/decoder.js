/** A phone decodes inside its camera view, so there is nothing to load ahead. */
export function warmScanner() {}
