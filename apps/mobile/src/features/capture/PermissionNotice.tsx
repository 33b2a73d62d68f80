import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../design-system/Button.tsx';
import { DottedLine } from '../../design-system/DottedLine.tsx';
import { EmptyState } from '../../design-system/EmptyState.tsx';
import { IconDisc } from '../../design-system/IconDisc.tsx';
import { spacing } from '../../design-system/layout.ts';
import { Row } from '../../design-system/Row.tsx';
import { useServices } from '../../device/useServices.ts';
import type { CapturePermissionKind } from '../../operations/capture/capturePermissions.ts';

const TITLES: Record<CapturePermissionKind, string> = {
  microphone: 'Your mic is off',
  speechRecognition: 'Speech recognition\nis off',
};

export function PermissionNotice({ permissionKind }: { permissionKind: CapturePermissionKind }): ReactNode {
  const { permissions } = useServices();
  return (
    <EmptyState
      title={TITLES[permissionKind]}
      message="Turn it on to talk, or type above."
      illustration={
        <Row style={styles.illustration}>
          <DottedLine />
          <IconDisc icon={MicOff} />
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
});
