export const insightsScreens = {};
