export async function reportsRoutes(): Promise<void> {}
