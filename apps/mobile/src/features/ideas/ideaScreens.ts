export const ideaScreens = {};
