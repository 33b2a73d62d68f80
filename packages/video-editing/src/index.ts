export * from './alignment/index.ts';
export * from './audio/index.ts';
export * from './planning/index.ts';
export * from './RenderPlan.ts';
export { createCheckpoint, type Checkpoint } from './scheduling/createCheckpoint.ts';
export * from './timeline/index.ts';
export type * from './types.ts';
