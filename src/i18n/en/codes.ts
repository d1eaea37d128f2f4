export const codes = {
  errors: {},
};
