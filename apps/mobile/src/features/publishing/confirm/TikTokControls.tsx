import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GroupedList } from '../../../design-system/GroupedList.tsx';
import { radii, spacing } from '../../../design-system/layout.ts';
import { ListRow } from '../../../design-system/ListRow.tsx';
import { Skeleton } from '../../../design-system/Skeleton.tsx';
import { StatusBanner } from '../../../design-system/StatusBanner.tsx';
import { SwitchRow } from '../../../design-system/SwitchRow.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { useServices } from '../../../device/useServices.ts';
import type { CutExport } from '../../../domain/cut.ts';
import { PRIVATE_BRANDED_CONTENT_MESSAGE, type PostOptionChoices } from '../../../domain/postOptionChoices.ts';
import { AUDIENCE_LABELS } from '../audienceLabels.ts';
import { Checkbox } from './Checkbox.tsx';
import { CoverFrameRow } from './CoverFrameRow.tsx';
import type { OptionControlsProps } from './OptionControlsProps.ts';
import { TikTokInteractionRow } from './TikTokInteractionRow.tsx';
import type { CreatorInfoQuery } from './useCreatorInfo.ts';

/** The height of the controls at the default text size, so that loading them moves nothing. */
const LOADED_HEIGHT = 290;

type TikTokControlsProps = OptionControlsProps & { cutExport: CutExport; creatorInfoQuery: CreatorInfoQuery };

function describeDisclosure({ isCommercialContent, isBrandedContent, promotesOwnBrand }: PostOptionChoices): string {
  if (isCommercialContent && isBrandedContent) return 'Your video will be labeled as “Paid partnership”';
  if (isCommercialContent && promotesOwnBrand) return 'Your video will be labeled as “Promotional content”';
  return 'Promotes you, a brand or a product';
}

/** The controls that TikTok's content sharing guidelines require before a post. */
export function TikTokControls({ choices, onChange, cutExport, creatorInfoQuery }: TikTokControlsProps): ReactNode {
  const { dialogs } = useServices();
  const { creatorInfo, isLoading, reloadInfo } = creatorInfoQuery;
  if (isLoading) return <Skeleton height={LOADED_HEIGHT} borderRadius={radii.card} />;
  if (creatorInfo?.status !== 'allowed') {
    return (
      <StatusBanner
        severity="warning"
        icon={CircleAlert}
        title={creatorInfo ? `TikTok said: “${creatorInfo.platformMessage}”` : 'Couldn’t load your TikTok settings'}
        action={{ label: 'Reload', onPress: reloadInfo }}
      />
    );
  }

  const isPrivate = choices.privacyLevel === 'SELF_ONLY';
  const choosePrivacyLevel = async (): Promise<void> => {
    const items = creatorInfo.privacyLevelOptions.map((privacyLevel) => ({
      privacyLevel,
      label: AUDIENCE_LABELS[privacyLevel],
      isDisabled: privacyLevel === 'SELF_ONLY' && choices.isCommercialContent && choices.isBrandedContent,
    }));
    const title = items.some(({ isDisabled }) => isDisabled)
      ? PRIVATE_BRANDED_CONTENT_MESSAGE
      : 'Who can view this video';
    const item = await dialogs.chooseMenuItem(items, title);
    if (item) onChange({ privacyLevel: item.privacyLevel });
  };

  return (
    <GroupedList footnote={`Posting as ${creatorInfo.nickname}. TikTok can take a few minutes to process and show it.`}>
      <ListRow
        title="Who can view"
        value={choices.privacyLevel ? AUDIENCE_LABELS[choices.privacyLevel] : undefined}
        trailing={
          !choices.privacyLevel && (
            <Text variant="calloutStrong" color="accentText">
              Choose
            </Text>
          )
        }
        onPress={choosePrivacyLevel}
      />
      <CoverFrameRow choices={choices} onChange={onChange} cutExport={cutExport} />
      <TikTokInteractionRow choices={choices} onChange={onChange} creatorInfo={creatorInfo} />
      <SwitchRow
        title="Commercial content"
        subtitle={describeDisclosure(choices)}
        isOn={choices.isCommercialContent}
        onChange={(isCommercialContent) => onChange({ isCommercialContent })}
      />
      {choices.isCommercialContent && (
        <Checkbox
          label="Your brand"
          description="Promotes you or your own business"
          isChecked={choices.promotesOwnBrand}
          onChange={(promotesOwnBrand) => onChange({ promotesOwnBrand })}
          style={styles.checkbox}
        />
      )}
      {choices.isCommercialContent && (
        <Checkbox
          label="Branded content"
          description={isPrivate ? PRIVATE_BRANDED_CONTENT_MESSAGE : 'Promotes another brand or a third party'}
          isChecked={choices.isBrandedContent}
          isDisabled={isPrivate && !choices.isBrandedContent}
          onChange={(isBrandedContent) => onChange({ isBrandedContent })}
          style={styles.checkbox}
        />
      )}
    </GroupedList>
  );
}

const styles = StyleSheet.create({
  checkbox: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
