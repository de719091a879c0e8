export const comic = {} as const;
