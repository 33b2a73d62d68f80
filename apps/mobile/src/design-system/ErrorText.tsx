import type { ReactNode } from 'react';
import { Text, type TextProps } from './Text.tsx';
import { useAnnouncement } from './useAnnouncement.ts';

type ErrorTextProps = Pick<TextProps, 'align'> & { children: string };

/** Why an input is refused. VoiceOver reads it when it appears or changes. */
export function ErrorText({ align, children }: ErrorTextProps): ReactNode {
  useAnnouncement(children);
  return (
    <Text role="alert" variant="footnote" color="danger" align={align}>
      {children}
    </Text>
  );
}
