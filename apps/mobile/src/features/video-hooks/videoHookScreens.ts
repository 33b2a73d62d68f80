export const videoHookScreens = {};
