/** Returns `text` unchanged when it is not percent-encoded UTF-8. */
export function decodeUrlComponent(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}
