export async function billingRoutes(): Promise<void> {}
