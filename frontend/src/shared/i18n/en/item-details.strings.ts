export const itemDetails = {} as const;
