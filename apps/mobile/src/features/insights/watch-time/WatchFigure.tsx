import type { ReactNode } from 'react';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { Row } from '../../../design-system/Row.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { formatDuration } from '../../../domain/formatDuration.ts';

export function WatchFigure({ value, caption }: { value: string; caption: string }): ReactNode {
  return (
    <Row accessible aria-label={`${value} ${caption}`} align="baseline">
      <Text variant="numeral">{value}</Text>
      <Text variant="callout" color="textSecondary" style={commonStyles.shrink}>
        {caption}
      </Text>
    </Row>
  );
}

type AverageFigureProps = { averageWatchMs: number; durationMs: number | null };

export function AverageFigure({ averageWatchMs, durationMs }: AverageFigureProps): ReactNode {
  const caption = durationMs === null ? 'on average' : `average of ${formatDuration(durationMs)}`;
  return <WatchFigure value={formatDuration(averageWatchMs)} caption={caption} />;
}
