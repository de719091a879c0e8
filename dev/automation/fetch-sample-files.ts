export async function fetchSampleFiles(): Promise<File[]> {
  const fileNames = (await (await fetch('/samples')).json()) as string[];
  return Promise.all(
    fileNames.map(
      async (name) =>
        new File([await (await fetch(`/samples/${encodeURIComponent(name)}`)).blob()], name),
    ),
  );
}
