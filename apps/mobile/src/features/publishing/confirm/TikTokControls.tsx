import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { GroupedList } from '../../../design-system/GroupedList.tsx';
import { radii } from '../../../design-system/layout.ts';
import { ListRow } from '../../../design-system/ListRow.tsx';
import { Skeleton } from '../../../design-system/Skeleton.tsx';
import { StatusBanner } from '../../../design-system/StatusBanner.tsx';
import { SwitchRow } from '../../../design-system/SwitchRow.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { useServices } from '../../../device/useServices.ts';
import type { CutExport } from '../../../domain/cut.ts';
import type { PostOptionChoices } from '../../../domain/postOptionChoices.ts';
import { AUDIENCE_LABELS } from '../audienceLabels.ts';
import { CoverFrameRow } from './CoverFrameRow.tsx';
import type { OptionControlsProps } from './OptionControlsProps.ts';
import { TikTokInteractionRow } from './TikTokInteractionRow.tsx';
import type { CreatorInfoQuery } from './useCreatorInfo.ts';

type TikTokControlsProps = OptionControlsProps & { cutExport: CutExport; creatorInfoQuery: CreatorInfoQuery };

function describeDisclosure({ isCommercialContent, isBrandedContent, promotesOwnBrand }: PostOptionChoices): string {
  if (isCommercialContent && isBrandedContent) return 'Your video will be labeled as “Paid partnership”';
  if (isCommercialContent && promotesOwnBrand) return 'Your video will be labeled as “Promotional content”';
  return 'It promotes a brand, product or service';
}

/** The controls that TikTok's content sharing guidelines require before a post. */
export function TikTokControls({ choices, onChange, cutExport, creatorInfoQuery }: TikTokControlsProps): ReactNode {
  const { dialogs } = useServices();
  const { creatorInfo, isLoading, reloadInfo } = creatorInfoQuery;
  if (isLoading) return <Skeleton height={100} borderRadius={radii.card} />;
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

  const choosePrivacyLevel = async (): Promise<void> => {
    const items = creatorInfo.privacyLevelOptions.map((privacyLevel) => ({
      privacyLevel,
      label: AUDIENCE_LABELS[privacyLevel],
    }));
    const item = await dialogs.chooseMenuItem(items, 'Who can view this video');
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
        <SwitchRow
          title="Your brand"
          subtitle="You or your own business"
          isOn={choices.promotesOwnBrand}
          onChange={(promotesOwnBrand) => onChange({ promotesOwnBrand })}
        />
      )}
      {choices.isCommercialContent && (
        <SwitchRow
          title="Branded content"
          subtitle="Another brand. It can’t be private."
          isOn={choices.isBrandedContent}
          isDisabled={choices.privacyLevel === 'SELF_ONLY' && !choices.isBrandedContent}
          onChange={(isBrandedContent) => onChange({ isBrandedContent })}
        />
      )}
    </GroupedList>
  );
}
