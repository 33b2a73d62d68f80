export * from './RenderPlan.ts';
export type * from './types.ts';
