export function SampleSourceSection(): null {
  return null;
}
