export const assistantActions = {};
