export async function importsRoutes(): Promise<void> {}
