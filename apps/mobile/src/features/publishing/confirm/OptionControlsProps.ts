import type { PostOptionChoices } from '../../../domain/postOptionChoices.ts';

export type OptionControlsProps = {
  choices: PostOptionChoices;
  onChange: (changes: Partial<PostOptionChoices>) => void;
};
