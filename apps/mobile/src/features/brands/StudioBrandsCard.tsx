import AudioLines from 'lucide-react-native/icons/audio-lines';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { Badge } from '../../design-system/Badge.tsx';
import { Card } from '../../design-system/Card.tsx';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { Icon } from '../../design-system/Icon.tsx';
import { spacing } from '../../design-system/layout.ts';
import { Row } from '../../design-system/Row.tsx';
import { Text } from '../../design-system/Text.tsx';
import { MAX_BRAND_COUNT } from '../../domain/brandDetails.ts';

const FEATURES = [
  { icon: AudioLines, label: 'Its own voice and caption style' },
  { icon: CalendarDays, label: 'Its own ideas and week plan' },
  { icon: Send, label: 'Posts only to its own accounts' },
  { icon: ChartNoAxesColumn, label: 'Insights that never mix' },
];

/** Shows a user without Studio what more brands would give them. */
export function StudioBrandsCard(): ReactNode {
  return (
    <Card>
      <Row>
        <Text role="heading" variant="title2" style={commonStyles.fill}>
          Run up to {MAX_BRAND_COUNT} brands
        </Text>
        <Badge label="Studio" />
      </Row>
      <Text variant="callout" color="textSecondary">
        One for each client or channel.
      </Text>
      {FEATURES.map(({ icon, label }) => (
        <Row key={label} gap={spacing.md}>
          <Icon icon={icon} color="textSecondary" />
          <Text style={commonStyles.fill}>{label}</Text>
        </Row>
      ))}
    </Card>
  );
}
