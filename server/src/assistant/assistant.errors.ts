export const assistantErrors = { message_too_long: 400 } as const;
