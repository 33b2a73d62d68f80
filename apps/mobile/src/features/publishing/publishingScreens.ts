export const publishingScreens = {};
