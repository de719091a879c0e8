export async function registerSampleLibraryRoutes(): Promise<void> {}
