export const family = {
  errors: {},
};
