export const agencyAdmin = {} as const;
