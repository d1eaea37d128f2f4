export const carer = {
  errors: {},
};
