import { PLATFORM_FEED_NAMES, platformSchema, type Platform } from '@creator/contracts/platforms';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../design-system/BottomSheet.tsx';
import { Button } from '../../design-system/Button.tsx';
import { spacing } from '../../design-system/layout.ts';
import { Row } from '../../design-system/Row.tsx';
import { Text } from '../../design-system/Text.tsx';
import { TextField } from '../../design-system/TextField.tsx';
import { useTheme } from '../../design-system/theme.tsx';
import { useCurrentTime } from '../../device/system/useCurrentTime.ts';
import { findExportedVideo, type CutExportIds } from '../../domain/exportedVideo.ts';
import { parsePostLink } from '../../domain/parsePostLink.ts';
import { markPosted } from '../../operations/publishing/markPosted.ts';
import { selectCutPosts } from '../../operations/publishing/postDrafts.ts';
import { selectIsEditableDraft } from '../../operations/publishing/selectPostStatus.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { useAppState } from '../../store/useAppState.ts';
import { PlatformOption } from './PlatformOption.tsx';
import { ProblemMessage } from './ProblemMessage.tsx';

function findLinkPlatform(linkText: string): Platform | undefined {
  return platformSchema.options.find((platform) => {
    const link = parsePostLink(platform, linkText);
    return link.status !== 'invalid' && link.permalink !== null;
  });
}

export function MarkPostedScreen({ route: { params } }: StaticScreenProps<CutExportIds>): ReactNode {
  const runtime = useRuntime();
  const { DateTimePicker, clock, playHaptic } = runtime.services;
  const navigation = useNavigation();
  const { colors, colorScheme } = useTheme();
  const now = useCurrentTime();
  const video = useAppState((state) => findExportedVideo(state.ideas, params));
  const userPlatforms = useAppState((state) => state.profile?.platforms ?? []);
  const confirmedPosts = useAppState((state) =>
    selectCutPosts(state, params.cutId).filter((post) => !selectIsEditableDraft(state, post)),
  );
  const [platform, setPlatform] = useState(
    () => userPlatforms.find((option) => !confirmedPosts.some((post) => post.platform === option)) ?? userPlatforms[0],
  );
  const [publishedDate, setPublishedDate] = useState(now);
  const [linkText, setLinkText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  if (!video || !platform) return null;

  const link = parsePostLink(platform, linkText);
  const existingPost = confirmedPosts.find((post) => post.platform === platform);
  const isAlreadyPosted = existingPost?.state === 'published';

  function changeLink(text: string): void {
    setLinkText(text);
    const linkPlatform = findLinkPlatform(text);
    if (linkPlatform) setPlatform(linkPlatform);
  }

  const savePost = (): void => {
    setHasSubmitted(true);
    if (link.status === 'invalid') {
      playHaptic('error');
      return;
    }
    const publishedAt = new Date(Math.min(publishedDate.getTime(), clock.getCurrentTime().getTime())).toISOString();
    const postId = markPosted(runtime, video, { platform, publishedAt, permalink: link.permalink });
    navigation.dispatch(StackActions.replace('Published', { postIds: [postId] }));
  };

  return (
    <BottomSheet title="Where’s it posted?" subtitle={video.idea.title}>
      <Row role="radiogroup">
        {platformSchema.options.map((option) => (
          <PlatformOption
            key={option}
            role="radio"
            platform={option}
            isSelected={option === platform}
            onPress={() => setPlatform(option)}
          />
        ))}
      </Row>
      {existingPost && (
        <ProblemMessage
          color="warning"
          message={
            isAlreadyPosted
              ? `This video already counts as posted on ${PLATFORM_FEED_NAMES[platform]}.`
              : `It’s also in Going out for ${PLATFORM_FEED_NAMES[platform]}. Cancel that one, so it doesn’t post twice.`
          }
        />
      )}
      <Row justify="space-between">
        <Text>Posted on</Text>
        <DateTimePicker
          accessibilityLabel="Date posted"
          mode="date"
          display="compact"
          colorScheme={colorScheme}
          accentColor={colors.accent}
          value={publishedDate}
          maximumDate={now}
          onChange={setPublishedDate}
        />
      </Row>
      <View style={styles.field}>
        <Text variant="footnote" color="textSecondary">
          Link (optional)
        </Text>
        <TextField
          accessibilityLabel="Link to the post"
          placeholder="Paste the link to your post"
          isFilled
          autoCapitalize="none"
          autoCorrect={false}
          inputMode="url"
          returnKeyType="done"
          value={linkText}
          onChangeText={changeLink}
          errorMessage={hasSubmitted && link.status === 'invalid' ? link.message : null}
        />
      </View>
      <Button label="Mark as posted" isDisabled={isAlreadyPosted} onPress={savePost} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
