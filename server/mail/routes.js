export function mailRoutes() {}
