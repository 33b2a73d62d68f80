import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../design-system/Chip.tsx';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { Row } from '../../../design-system/Row.tsx';
import { SegmentedControl, type Segment } from '../../../design-system/SegmentedControl.tsx';
import { Text } from '../../../design-system/Text.tsx';
import type { PostOptionChoices } from '../../../domain/postOptionChoices.ts';
import { AVATAR_INDENT } from '../PlatformAvatar.tsx';
import type { OptionControlsProps } from './OptionControlsProps.ts';

const PRIVACY_SEGMENTS: Segment<PostOptionChoices['privacyStatus']>[] = [
  { value: 'public', label: 'Public' },
  { value: 'unlisted', label: 'Unlisted' },
  { value: 'private', label: 'Private' },
];

export function YouTubeControls({ choices, onChange }: OptionControlsProps): ReactNode {
  return (
    <>
      <SegmentedControl
        segments={PRIVACY_SEGMENTS}
        selectedValue={choices.privacyStatus}
        onSelect={(privacyStatus) => onChange({ privacyStatus })}
        style={styles.indented}
      />
      <Row style={styles.indented}>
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
    </>
  );
}

const styles = StyleSheet.create({ indented: { marginLeft: AVATAR_INDENT } });
