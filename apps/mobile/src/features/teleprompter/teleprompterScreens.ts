export const teleprompterScreens = {};
