export const sustainedTasks = {};
