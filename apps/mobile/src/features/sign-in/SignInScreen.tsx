import type { StaticScreenProps } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { VideoHookTile } from '../../components/VideoHookTile.tsx';
import { BottomSheet } from '../../design-system/BottomSheet.tsx';
import { Button } from '../../design-system/Button.tsx';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { Icon, type IconComponent } from '../../design-system/Icon.tsx';
import { PRIMARY_BUTTON_HEIGHT, spacing } from '../../design-system/layout.ts';
import { Row } from '../../design-system/Row.tsx';
import { StatusBanner } from '../../design-system/StatusBanner.tsx';
import { Text } from '../../design-system/Text.tsx';
import { useTheme } from '../../design-system/theme.tsx';
import { Title } from '../../design-system/Title.tsx';
import { useServices } from '../../device/useServices.ts';
import type { SignInReason } from '../../operations/account/requireSession.ts';
import { useAppState } from '../../store/useAppState.ts';
import { useSignIn } from './useSignIn.ts';

const TITLES: Record<SignInReason, string> = {
  videoHooks: 'Sign in to get\nyour 9 hooks',
  purchase: 'Sign in to unlock\nyour plan',
  other: 'Sign in to\ncontinue',
};

export function SignInScreen({ route }: StaticScreenProps<{ reason: SignInReason }>): ReactNode {
  const { appleSignIn } = useServices();
  const { colorScheme } = useTheme();
  const { status, aiProviderName, continueSignIn } = useSignIn();
  const isSessionExpired = useAppState(({ account }) => account?.isSessionExpired ?? false);
  const isBusy = status === 'loading' || status === 'signingIn';

  return (
    <BottomSheet headerContent={<VideoHookTiles />}>
      <Title>{TITLES[route.params.reason]}</Title>
      <View style={styles.privacyNotes}>
        <PrivacyNote icon={Smartphone} text="Your memos stay on this phone" />
        <PrivacyNote icon={Lock} text="Nothing posts until you say so" />
        {aiProviderName !== null && (
          <PrivacyNote
            icon={Sparkles}
            text={`By signing in, you agree that we send ${aiProviderName} your distilled idea, hook or script, niche, settings and voice summary when you ask for writing. It isn’t used for training.`}
          />
        )}
      </View>
      {status === 'ready' && isSessionExpired && (
        <StatusBanner
          severity="neutral"
          icon={Clock}
          title="Your sign-in expired. Sign in again to pick up where you left off."
        />
      )}
      {status === 'unreachable' && (
        <StatusBanner
          severity="warning"
          icon={CloudOff}
          title="Can’t reach the server"
          message="You can still capture, film and edit."
        />
      )}
      {status === 'failed' && <StatusBanner severity="danger" icon={CircleAlert} title="Couldn’t sign you in" />}
      {status === 'ready' ? (
        <appleSignIn.Button
          colorScheme={colorScheme}
          height={PRIMARY_BUTTON_HEIGHT}
          onPress={() => void continueSignIn()}
        />
      ) : (
        <Button
          label={isBusy ? 'Signing in' : 'Try again'}
          variant="inverse"
          isLoading={isBusy}
          onPress={continueSignIn}
        />
      )}
    </BottomSheet>
  );
}

function VideoHookTiles(): ReactNode {
  const { colors } = useTheme();
  const outlineStyle = [styles.tile, { borderColor: colors.background }];
  return (
    <Row gap={0}>
      <VideoHookTile
        type="question"
        width={66}
        height={84}
        style={[outlineStyle, { transform: [{ rotate: '-8deg' }] }]}
      />
      <VideoHookTile type="contrarian" width={66} height={84} style={outlineStyle} />
      <VideoHookTile
        type="mistake"
        width={66}
        height={84}
        style={[outlineStyle, { transform: [{ rotate: '8deg' }] }]}
      />
    </Row>
  );
}

function PrivacyNote({ icon, text }: { icon: IconComponent; text: string }): ReactNode {
  return (
    <Row align="flex-start">
      <Icon icon={icon} size={18} color="textSecondary" />
      <Text variant="callout" color="textSecondary" style={commonStyles.fill}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  privacyNotes: { gap: spacing.sm, marginBottom: spacing.sm },
  tile: { marginRight: -8, borderWidth: 3, borderRadius: 16 },
});
