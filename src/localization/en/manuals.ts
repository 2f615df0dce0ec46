export const manuals = {} as const;
