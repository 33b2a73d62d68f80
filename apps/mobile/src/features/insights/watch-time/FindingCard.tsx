import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../design-system/Card.tsx';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { Icon, type IconComponent } from '../../../design-system/Icon.tsx';
import { spacing } from '../../../design-system/layout.ts';
import { Row } from '../../../design-system/Row.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { SectionHeading } from '../SectionHeading.tsx';

export type FindingNote = { icon: IconComponent; text: string };

type FindingCardProps = {
  title: string;
  timeText?: string;
  note?: FindingNote;
  /** The sentence that `children` highlights. VoiceOver cannot convey a highlight, so it reads this instead. */
  spokenText?: string;
  children: ReactNode;
};

/** What a chart means. `children` is text. */
export function FindingCard({ title, timeText, note, spokenText, children }: FindingCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <SectionHeading title={title} caption={timeText} />
      <Text color="textSecondary" aria-label={spokenText}>
        {children}
      </Text>
      {note && (
        <Row>
          <Icon icon={note.icon} size={15} color="textSecondary" />
          <Text variant="footnote" color="textSecondary" style={commonStyles.fill}>
            {note.text}
          </Text>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.xl } });
