export function staffUserRoutes() {}
