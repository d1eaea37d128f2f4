export const medicationErrors = {} as const;
