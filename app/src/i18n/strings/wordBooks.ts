export const wordBooks = {};
