export async function unitsRoutes(): Promise<void> {}
