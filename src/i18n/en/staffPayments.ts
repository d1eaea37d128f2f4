export const staffPayments = {
  errors: {},
};
