// Required on first use, so that start-up does not build the list.
export const loadCityRows = async () => require('../../data/cities.json');
