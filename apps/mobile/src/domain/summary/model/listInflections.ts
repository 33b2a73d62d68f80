import type { Vocabulary } from './encodeWords.ts';

export const INFLECTIONS = ['base', 'plural', 'gerund', 'past', 'possessive'] as const;
export type Inflection = (typeof INFLECTIONS)[number];

type SpellingRule = [pattern: RegExp, replacement: string];

/** The first rule that gives a known word applies. */
const SPELLING_RULES: Record<Inflection, SpellingRule[]> = {
  base: [
    [/(?<=..)ie[sd]$/, 'y'],
    [/(?<=..[^s'])s$|'s$/, ''],
    [/(?<=[sxzho])es$/, ''],
    [/(?<=..)(?:ing|ed)$/, 'e'],
    [/(?<=...)(?:ing|ed)$/, ''],
    [/(?<=..)(.)\1(?:ing|ed)$/, '$1'],
  ],
  plural: [
    [/y$/, 'ies'],
    [/(?<!s)$/, 's'],
    [/(?<=[sxzho])$/, 'es'],
  ],
  gerund: [
    [/[^aeiou]$/, '$&$&ing'],
    [/e?$/, 'ing'],
    [/$/, 'ing'],
  ],
  past: [
    [/y$/, 'ied'],
    [/[^aeiou]$/, '$&$&ed'],
    [/e?$/, 'ed'],
  ],
  possessive: [[/$/, "'s"]],
};

function inflectToken(token: string, inflection: Inflection, vocabulary: Vocabulary): string | undefined {
  return SPELLING_RULES[inflection]
    .map(([pattern, replacement]) => token.replace(pattern, replacement))
    .find((inflectedToken) => inflectedToken !== token && vocabulary.has(inflectedToken));
}

/** The other regular forms of `token` that are in `vocabulary`. */
export function listInflections(token: string, vocabulary: Vocabulary): { inflection: Inflection; token: string }[] {
  if (!/^\p{L}{2}/u.test(token)) return [];
  const baseToken = inflectToken(token, 'base', vocabulary) ?? token;
  return INFLECTIONS.flatMap((inflection) => {
    const inflectedToken = inflection === 'base' ? baseToken : inflectToken(baseToken, inflection, vocabulary);
    return inflectedToken === undefined || inflectedToken === token ? [] : { inflection, token: inflectedToken };
  });
}
