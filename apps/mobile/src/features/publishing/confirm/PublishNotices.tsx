import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../../design-system/layout.ts';
import { PressableScale } from '../../../design-system/PressableScale.tsx';
import { Text, type TextProps } from '../../../design-system/Text.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../../../design-system/typography.ts';
import { useServices } from '../../../device/useServices.ts';
import type { PostOptionChoices } from '../../../domain/postOptionChoices.ts';

type Policy = { label: string; url: string };

const MUSIC_POLICY: Policy = {
  label: 'Music Usage Confirmation',
  url: 'https://www.tiktok.com/legal/page/global/music-usage-confirmation/en',
};
const BRANDED_CONTENT_POLICY: Policy = {
  label: 'Branded Content Policy',
  url: 'https://www.tiktok.com/legal/page/global/bc-policy/en',
};
const YOUTUBE_MOBILE_TERMS_URL = 'http://m.youtube.com/terms';

function NoticeText(textProps: TextProps): ReactNode {
  return <Text variant="footnote" color="textTertiary" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE} {...textProps} />;
}

/** The whole notice takes the press, because one line of text is too small a touch target. */
function LinkText({ children }: { children: string }): ReactNode {
  return (
    <NoticeText color="textSecondary" style={styles.link}>
      {children}
    </NoticeText>
  );
}

/** The declaration that TikTok's Content Sharing Guidelines prescribe before the publish button. */
export function TikTokNotice({ choices }: { choices: PostOptionChoices }): ReactNode {
  const { dialogs, openUrl } = useServices();
  const isBrandedContent = choices.isCommercialContent && choices.isBrandedContent;

  async function openPolicy(): Promise<void> {
    const policy = isBrandedContent
      ? await dialogs.chooseMenuItem([BRANDED_CONTENT_POLICY, MUSIC_POLICY])
      : MUSIC_POLICY;
    if (policy) await openUrl(policy.url);
  }

  return (
    <PressableScale role="link" onPress={openPolicy} style={styles.notice}>
      <NoticeText align="center">
        By posting, you agree to TikTok’s
        {isBrandedContent ? (
          <>
            {' '}
            <LinkText>{BRANDED_CONTENT_POLICY.label}</LinkText> and{' '}
          </>
        ) : (
          '\n'
        )}
        <LinkText>{MUSIC_POLICY.label}</LinkText>.
      </NoticeText>
    </PressableScale>
  );
}

/** The notice of section 9.1 of the YouTube API Services Terms of Service, with this app's buttons for "upload". */
export function YouTubeNotice(): ReactNode {
  const { openUrl } = useServices();
  return (
    <PressableScale role="link" onPress={() => openUrl(YOUTUBE_MOBILE_TERMS_URL)} style={styles.notice}>
      <NoticeText>
        By clicking “Publish now” or “Schedule,” you certify that the content you are uploading complies with the
        YouTube Terms of Service (including the YouTube Community Guidelines) at{' '}
        <LinkText>{YOUTUBE_MOBILE_TERMS_URL}</LinkText>. Please be sure not to violate others’ copyright or privacy
        rights.
      </NoticeText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  notice: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  link: { textDecorationLine: 'underline' },
});
