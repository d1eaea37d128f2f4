export const staff = {
  errors: {},
};
