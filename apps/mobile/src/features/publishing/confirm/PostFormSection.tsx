import { findPostProblems } from '@creator/contracts/platformRules';
import { PLATFORM_FEED_NAMES } from '@creator/contracts/platforms';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../design-system/Button.tsx';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { GroupedList } from '../../../design-system/GroupedList.tsx';
import { spacing } from '../../../design-system/layout.ts';
import { Row } from '../../../design-system/Row.tsx';
import { Text } from '../../../design-system/Text.tsx';
import type { CutExport } from '../../../domain/cut.ts';
import { isLinkValidAt } from '../../../domain/linkedAccount.ts';
import { hasPostText } from '../../../domain/post.ts';
import { AVATAR_INDENT, PlatformAvatar } from '../PlatformAvatar.tsx';
import { PostTimePicker } from '../PostTimePicker.tsx';
import { ProblemMessage } from '../ProblemMessage.tsx';
import { CoverFrameRow } from './CoverFrameRow.tsx';
import { DestinationControls } from './DestinationControls.tsx';
import { DuplicatePostWarning } from './DuplicatePostWarning.tsx';
import type { OptionControlsProps } from './OptionControlsProps.ts';
import { PostFormText } from './PostFormText.tsx';
import { TikTokControls } from './TikTokControls.tsx';
import type { CreatorInfoQuery } from './useCreatorInfo.ts';
import type { PostFormChanges, PostFormEntry } from './usePostForms.ts';
import { YouTubeControls } from './YouTubeControls.tsx';

const LINK_STATUS_TEXTS = { unlinked: 'Not linked', expired: 'Link expired', unavailable: 'Not available yet' };
/** A longer handle does not fit beside the time, and gets its own line. */
const MAX_INLINE_HANDLE_LENGTH = 11;

type PostFormSectionProps = {
  entry: PostFormEntry;
  problem: string | null;
  cutExport: CutExport;
  creatorInfoQuery: CreatorInfoQuery;
  isEditing: boolean;
  onChange: (changes: PostFormChanges) => void;
  /** Gives every post this one's time. Without it, they already share one. */
  onApplyTimeToAll?: () => void;
};

/** Where one post goes, when, with which text, and the platform's own controls. */
export function PostFormSection({
  entry,
  problem,
  cutExport,
  creatorInfoQuery,
  isEditing,
  onChange,
  onApplyTimeToAll,
}: PostFormSectionProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { post, form, linkedAccount, linkStatus, isSelected } = entry;
  const { platform } = post;
  // The editor shows these beside their fields.
  const textProblems = hasPostText(form.text)
    ? findPostProblems(platform, form.text).map(({ message }) => message)
    : [];
  const optionProps: OptionControlsProps = {
    choices: form.optionChoices,
    onChange: (changes) => onChange({ optionChoices: { ...form.optionChoices, ...changes } }),
  };

  const accountText = linkStatus === 'active' ? (linkedAccount?.handle ?? '') : LINK_STATUS_TEXTS[linkStatus];
  const isHandleLong = isSelected && accountText.length > MAX_INLINE_HANDLE_LENGTH;
  const accountLabel = (
    <Text variant="footnote" color={linkStatus === 'expired' ? 'warning' : 'textSecondary'}>
      {accountText}
    </Text>
  );

  return (
    <View style={styles.section}>
      <Row gap={spacing.md}>
        <PlatformAvatar platform={platform} />
        <View accessible style={commonStyles.fill}>
          <Text variant="headline">{PLATFORM_FEED_NAMES[platform]}</Text>
          {!isHandleLong && accountLabel}
        </View>
        <DestinationControls
          entry={entry}
          cutExport={cutExport}
          isPickerOpen={isPickerOpen}
          onTogglePicker={() => setIsPickerOpen(!isPickerOpen)}
          onToggleSelection={isEditing ? undefined : () => onChange({ isExcluded: isSelected })}
        />
      </Row>
      {isHandleLong && <View style={styles.longHandle}>{accountLabel}</View>}
      {isSelected && (
        <>
          {isPickerOpen && (
            <PostTimePicker
              accessibilityLabel={`${PLATFORM_FEED_NAMES[platform]} date and time`}
              scheduledAt={form.scheduledAt}
              onChange={(scheduledAt) => onChange({ scheduledAt })}
            />
          )}
          {isPickerOpen && onApplyTimeToAll && (
            <Button label="Use this time for all" size="small" variant="secondary" onPress={onApplyTimeToAll} />
          )}
          <PostFormText
            platform={platform}
            text={form.text}
            isEditing={isEditing}
            onChange={(text) => onChange({ text })}
          />
          {platform === 'tiktok' && (
            <TikTokControls {...optionProps} cutExport={cutExport} creatorInfoQuery={creatorInfoQuery} />
          )}
          {platform === 'instagram' && (
            <GroupedList>
              <CoverFrameRow {...optionProps} cutExport={cutExport} />
            </GroupedList>
          )}
          {platform === 'youtube' && (
            <View style={[styles.section, !isEditing && styles.indented]}>
              <YouTubeControls {...optionProps} />
            </View>
          )}
          <DuplicatePostWarning post={post} />
          {linkedAccount && !isLinkValidAt(linkedAccount, form.scheduledAt) && (
            <ProblemMessage color="warning" message="This link expires before then. You’ll be asked to relink it." />
          )}
          {problem !== null && !textProblems.includes(problem) && <ProblemMessage message={problem} />}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  indented: { marginLeft: AVATAR_INDENT },
  longHandle: { marginTop: -spacing.sm, marginLeft: AVATAR_INDENT },
});
