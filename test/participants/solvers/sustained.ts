export const SUSTAINED_SOLVERS = {};
