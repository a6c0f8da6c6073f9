export const preferences = {
  get: (name) => localStorage.getItem(`admissions.${name}`),
  set: (name, value) => localStorage.setItem(`admissions.${name}`, value),
  remove: (name) => localStorage.removeItem(`admissions.${name}`),
};
