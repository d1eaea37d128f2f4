export const assistant = {
  errors: {},
};
