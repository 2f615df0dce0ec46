export const formulary = {} as const;
