export const kiosks = {};
