export const essays = {};
