export const wordTests = {};
