import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../design-system/layout.ts';
import { Text } from '../../../design-system/Text.tsx';
import { useActionRunner } from '../../../design-system/useActionRunner.ts';
import { useServices } from '../../../device/useServices.ts';
import type { PostFormEntry } from './usePostForms.ts';

const POLICY_URLS = {
  'Music Usage Confirmation': 'https://www.tiktok.com/legal/page/global/music-usage-confirmation/en',
  'Branded Content Policy': 'https://www.tiktok.com/legal/page/global/bc-policy/en',
  'YouTube Terms of Service': 'http://m.youtube.com/terms',
};

function Notice({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text variant="footnote" color="textTertiary">
      {children}
    </Text>
  );
}

function PolicyLink({ name }: { name: keyof typeof POLICY_URLS }): ReactNode {
  const { openUrl } = useServices();
  const runAction = useActionRunner();
  return (
    <Text
      role="link"
      variant="footnote"
      color="textSecondary"
      onPress={() => runAction(() => openUrl(POLICY_URLS[name]))}
      style={styles.link}
    >
      {name}
    </Text>
  );
}

/** What confirming uploads, and the declarations that TikTok and YouTube prescribe before the button. */
export function PublishNotices({ selectedEntries }: { selectedEntries: PostFormEntry[] }): ReactNode {
  const tikTokChoices = selectedEntries.find(({ post }) => post.platform === 'tiktok')?.form.optionChoices;
  return (
    <View style={styles.notices}>
      <Notice>Your video uploads to our server once, and is deleted there after it’s posted.</Notice>
      {tikTokChoices && (
        <Notice>
          By posting, you agree to TikTok’s{' '}
          {tikTokChoices.isCommercialContent && tikTokChoices.isBrandedContent && (
            <>
              <PolicyLink name="Branded Content Policy" /> and{' '}
            </>
          )}
          <PolicyLink name="Music Usage Confirmation" />.
        </Notice>
      )}
      {selectedEntries.some(({ post }) => post.platform === 'youtube') && (
        <Notice>
          By publishing or scheduling, you certify that the content you are uploading complies with the{' '}
          <PolicyLink name="YouTube Terms of Service" /> (including the YouTube Community Guidelines). Please be sure
          not to violate others’ copyright or privacy rights.
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, marginTop: 'auto', paddingTop: spacing.sm },
  link: { textDecorationLine: 'underline' },
});
