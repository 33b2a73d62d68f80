import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { Icon } from '../../design-system/Icon.tsx';
import { Row } from '../../design-system/Row.tsx';
import { Text } from '../../design-system/Text.tsx';
import { useAnnouncement } from '../../design-system/useAnnouncement.ts';

export function ProblemMessage({
  message,
  color = 'danger',
}: {
  message: string;
  color?: 'danger' | 'warning';
}): ReactNode {
  useAnnouncement(message);
  return (
    <Row gap={6}>
      <Icon icon={CircleAlert} size={15} color={color} />
      <Text role="alert" variant="footnote" color={color} style={commonStyles.fill}>
        {message}
      </Text>
    </Row>
  );
}
