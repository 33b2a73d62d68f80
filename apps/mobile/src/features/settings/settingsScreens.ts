export const settingsScreens = {};
