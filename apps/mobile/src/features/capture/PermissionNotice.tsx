import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../design-system/Button.tsx';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { DottedLine } from '../../design-system/DottedLine.tsx';
import { EmptyState } from '../../design-system/EmptyState.tsx';
import { Icon } from '../../design-system/Icon.tsx';
import { radii, spacing } from '../../design-system/layout.ts';
import { Row } from '../../design-system/Row.tsx';
import { useTheme } from '../../design-system/theme.tsx';
import { useServices } from '../../device/useServices.ts';
import type { CapturePermissionKind } from '../../operations/capture/capturePermissions.ts';

const TITLES: Record<CapturePermissionKind, string> = {
  microphone: 'Your mic is off',
  speechRecognition: 'Speech recognition is off',
};

export function PermissionNotice({ permissionKind }: { permissionKind: CapturePermissionKind }): ReactNode {
  const { colors } = useTheme();
  const { permissions } = useServices();
  return (
    <EmptyState
      title={TITLES[permissionKind]}
      message="Turn it on to talk, or type above."
      illustration={
        <Row style={styles.illustration}>
          <DottedLine />
          <View style={[styles.ring, { borderColor: colors.separator }]}>
            <View style={[commonStyles.centered, styles.disc, { backgroundColor: colors.surfaceRaised }]}>
              <Icon icon={MicOff} size={34} />
            </View>
          </View>
          <DottedLine />
        </Row>
      }
    >
      <Button
        label="Enable in Settings"
        variant="inverse"
        size="small"
        trailingIcon={ArrowUpRight}
        onPress={permissions.openSettings}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'stretch', marginHorizontal: -spacing.md },
  ring: { padding: spacing.xs, borderWidth: 4, borderRadius: radii.full },
  disc: { width: 88, height: 88, borderRadius: radii.full },
});
