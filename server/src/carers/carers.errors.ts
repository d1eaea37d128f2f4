export const carerErrors = {} as const;
