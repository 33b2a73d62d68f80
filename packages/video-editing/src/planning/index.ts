export { planFirstCut, type FirstCutInput, type FirstCutPlan } from './planFirstCut.ts';
