export const medication = {
  errors: {},
};
