export const medals = {};
