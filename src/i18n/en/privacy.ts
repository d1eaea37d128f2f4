export const privacy = {
  errors: {},
};
