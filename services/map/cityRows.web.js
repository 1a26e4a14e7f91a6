export const loadCityRows = async () => (await import('../../data/cities.json')).default;
