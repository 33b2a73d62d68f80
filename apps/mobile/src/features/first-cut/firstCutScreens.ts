export const firstCutScreens = {};
