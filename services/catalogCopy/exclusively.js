/** A phone runs one instance of the app, so nothing else can be changing the copy. */
export const exclusively = (work) => work();
