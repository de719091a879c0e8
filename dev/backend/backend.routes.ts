export async function registerBackendRoutes(): Promise<void> {}
