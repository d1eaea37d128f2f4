export const bookingErrors = { booking_state_changed: 409 } as const;
