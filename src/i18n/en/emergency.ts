export const emergency = {
  errors: {},
};
