export const hospitalErrors = {} as const;
