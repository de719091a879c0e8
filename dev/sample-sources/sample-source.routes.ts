export async function registerSampleSourceRoutes(): Promise<void> {}
