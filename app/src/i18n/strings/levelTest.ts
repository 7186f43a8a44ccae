export const levelTest = {};
