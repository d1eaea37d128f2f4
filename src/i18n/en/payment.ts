export const payment = {
  errors: {},
};
