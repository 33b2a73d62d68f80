import { findScriptProblem } from './findScriptProblem.ts';

const buildBeat = (overrides) => ({ cueText: '', spokenText: 'Lift.', overlayText: '', ...overrides });

it('accepts exactly 1,000 words', () => {
  expect(findScriptProblem([buildBeat({ spokenText: 'lift '.repeat(1000) })])).toBeNull();
});

it('names the number of excess words', () => {
  expect(findScriptProblem([buildBeat({ spokenText: 'lift '.repeat(1002) })])).toBe(
    'A script fits 1,000 words. Cut 2 words.',
  );
});

it('refuses a script without spoken words', () => {
  expect(findScriptProblem([buildBeat({ spokenText: ' … ' })])).toBe('Write something to say first.');
});

it('names the beat and field that is too long', () => {
  expect(findScriptProblem([buildBeat(), buildBeat({ cueText: 'a'.repeat(201) })])).toBe(
    'Beat 2’s cue is 1 character too long.',
  );
});
