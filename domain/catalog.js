export const SORTS = ['new', 'popular', 'rating'];
