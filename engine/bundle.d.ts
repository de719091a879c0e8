/**
 * Returns a build output by name: `documents/<name>.html` and `workers/<name>.js` as text, and
 * binary assets as base64. Returns undefined for an unknown name.
 */
export function getEngineAsset(name: string): string | undefined;
