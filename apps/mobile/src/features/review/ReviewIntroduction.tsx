import { REVIEW_LINK_LIFETIME_DAYS } from '@creator/contracts/reviewApi';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Globe from 'lucide-react-native/icons/globe';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { Icon } from '../../design-system/Icon.tsx';
import { spacing } from '../../design-system/layout.ts';
import { Row } from '../../design-system/Row.tsx';
import { Text } from '../../design-system/Text.tsx';

const BENEFITS = [
  { icon: Globe, label: 'They watch in a browser, no account' },
  { icon: MessageCircle, label: 'Comments land on the exact moment' },
  { icon: CircleCheck, label: 'They approve or request changes' },
];

/** What a link does and what it uploads, shown before a cut's first link is created. */
export function ReviewIntroduction(): ReactNode {
  return (
    <>
      {BENEFITS.map(({ icon, label }) => (
        <Row key={label} gap={spacing.md}>
          <Icon icon={icon} color="textSecondary" />
          <Text style={commonStyles.fill}>{label}</Text>
        </Row>
      ))}
      <Text variant="footnote" color="textTertiary">
        {`This cut is uploaded to our server. Anyone with the link can watch it for ${REVIEW_LINK_LIFETIME_DAYS} days, or until you turn it off.`}
      </Text>
    </>
  );
}
