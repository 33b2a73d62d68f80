import type { ReactNode } from 'react';
import { applyOpacity } from '../../../design-system/colors.ts';
import { Text } from '../../../design-system/Text.tsx';
import { useTheme } from '../../../design-system/theme.tsx';
import type { SpokenSentence } from '../../../domain/insights/buildSpeechTimeline.ts';

const MAX_CONTEXT_WORD_COUNT = 6;

function keepLastWords(text: string): string {
  const words = text.split(' ');
  return words.length > MAX_CONTEXT_WORD_COUNT ? `…${words.slice(-MAX_CONTEXT_WORD_COUNT).join(' ')}` : text;
}

function keepFirstWords(text: string): string {
  const words = text.split(' ');
  return words.length > MAX_CONTEXT_WORD_COUNT ? `${words.slice(0, MAX_CONTEXT_WORD_COUNT).join(' ')}…` : text;
}

type SentenceExcerptProps = { sentences: readonly SpokenSentence[]; sentence: SpokenSentence; isStruck?: boolean };

/** `sentence`, highlighted between the words around it. It must be rendered inside a `Text`. */
export function SentenceExcerpt({ sentences, sentence, isStruck = false }: SentenceExcerptProps): ReactNode {
  const { colors } = useTheme();
  const sentenceIndex = sentences.indexOf(sentence);
  const previousSentence = sentences[sentenceIndex - 1];
  const nextSentence = sentences[sentenceIndex + 1];
  return (
    <>
      {previousSentence && `${keepLastWords(previousSentence.text)} `}
      <Text
        color="accentText"
        style={{
          backgroundColor: applyOpacity(colors.accent, 0.12),
          textDecorationLine: isStruck ? 'line-through' : 'none',
        }}
      >
        {sentence.text}
      </Text>
      {nextSentence && ` ${keepFirstWords(nextSentence.text)}`}
    </>
  );
}
