/** Every tab shares the copy, so they take turns. Browsers offer locks only over HTTPS and on localhost. */
export const exclusively = (work) =>
  navigator.locks ? navigator.locks.request('catalog-copy', work) : work();
