export const brandScreens = {};
