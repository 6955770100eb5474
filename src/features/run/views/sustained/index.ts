export const SUSTAINED_MODULES = {};
