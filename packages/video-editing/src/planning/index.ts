export { planFirstCut, type FirstCutInput } from './planFirstCut.ts';
