export function SampleLibrarySection(): null {
  return null;
}
