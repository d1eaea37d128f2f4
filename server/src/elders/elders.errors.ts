export const elderErrors = {} as const;
