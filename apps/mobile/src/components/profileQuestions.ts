/** Onboarding asks these, and Settings changes their answers. */
export const PROFILE_QUESTIONS = {
  niche: 'What do you\npost about?',
  topics: 'What could you talk about all day?',
  frequency: 'How often,\nand where?',
  blockedStage: 'Where do your\nideas get stuck?',
};
export type ProfileQuestion = keyof typeof PROFILE_QUESTIONS;
