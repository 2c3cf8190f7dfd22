export const shiftEditor = {};
