import type { ReactNode } from 'react';
import { Chip } from '../../../design-system/Chip.tsx';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { Row } from '../../../design-system/Row.tsx';
import { SegmentedControl } from '../../../design-system/SegmentedControl.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { AUDIENCE_LABELS } from '../audienceLabels.ts';
import type { OptionControlsProps } from './OptionControlsProps.ts';
import { YouTubeNotice } from './PublishNotices.tsx';

const PRIVACY_SEGMENTS = (['public', 'unlisted', 'private'] as const).map((value) => ({
  value,
  label: AUDIENCE_LABELS[value],
}));

export function YouTubeControls({ choices, onChange }: OptionControlsProps): ReactNode {
  return (
    <>
      <SegmentedControl
        segments={PRIVACY_SEGMENTS}
        selectedValue={choices.privacyStatus}
        onSelect={(privacyStatus) => onChange({ privacyStatus })}
      />
      <Row>
        <Text variant="callout" style={commonStyles.fill}>
          Made for kids?
        </Text>
        <Chip
          label="No"
          accessibilityLabel="Not made for kids"
          isSelected={choices.isMadeForKids === false}
          onPress={() => onChange({ isMadeForKids: false })}
        />
        <Chip
          label="Yes"
          accessibilityLabel="Made for kids"
          isSelected={choices.isMadeForKids === true}
          onPress={() => onChange({ isMadeForKids: true })}
        />
      </Row>
      <YouTubeNotice />
    </>
  );
}
