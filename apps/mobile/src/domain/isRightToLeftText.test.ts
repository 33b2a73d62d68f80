import { isRightToLeftText } from './isRightToLeftText.ts';

it('takes the writing direction from the first letter', () => {
  expect(['3 تمارين', 'Try تمارين', 'Это تمارين'].map(isRightToLeftText)).toEqual([true, false, false]);
});
