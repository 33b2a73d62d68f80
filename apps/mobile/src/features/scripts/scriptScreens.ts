export const scriptScreens = {};
