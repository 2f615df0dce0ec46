export const narratives = {} as const;
