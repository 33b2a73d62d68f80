import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SCREEN_MARGIN, spacing } from './layout.ts';
import { Row } from './Row.tsx';
import { Title } from './Title.tsx';

/** The header of a tab. */
export function LargeTitleHeader({ title, trailing }: { title: string; trailing?: ReactNode }): ReactNode {
  return (
    <Row justify="space-between" style={styles.header}>
      <Title>{title}</Title>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    flexWrap: 'wrap',
    alignContent: 'center',
    minHeight: 60,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.sm,
  },
});
