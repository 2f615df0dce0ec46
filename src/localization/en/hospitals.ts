export const hospitals = {} as const;
