import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { RequestStatusBanner } from '../../components/RequestStatusBanner.tsx';
import { Button } from '../../design-system/Button.tsx';
import { Card } from '../../design-system/Card.tsx';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { ProgressBar } from '../../design-system/ProgressBar.tsx';
import { Row } from '../../design-system/Row.tsx';
import { StatusBanner } from '../../design-system/StatusBanner.tsx';
import { Text } from '../../design-system/Text.tsx';
import type { Action } from '../../design-system/useActionRunner.ts';
import type { RequestStatus } from '../../operations/request-queue/useRequestStatus.ts';

type UploadStatusProps = { status: RequestStatus; onCancel: Action; onRetry: Action };

export function UploadStatus({ status, onCancel, onRetry }: UploadStatusProps): ReactNode {
  if (status.state === 'failed') {
    const { code, userMessage = 'The upload didn’t finish. Your cut is safe.' } = status.error;
    return (
      <>
        <StatusBanner
          severity="danger"
          icon={CircleAlert}
          title="No link was created"
          message={code === 'tierRequired' ? 'Review links come with Studio.' : userMessage}
        />
        <Row>
          <Button label="Dismiss" variant="secondary" onPress={onCancel} />
          <Button label="Try again" icon={RotateCw} onPress={onRetry} style={commonStyles.fill} />
        </Row>
      </>
    );
  }
  return (
    <>
      <RequestStatusBanner status={status} queuedMessage="Your link is created when you’re back." />
      {status.state === 'sending' && (
        <Card>
          <Row>
            <Text variant="calloutStrong" style={commonStyles.fill}>
              Uploading your cut
            </Text>
            <Text variant="calloutStrong" color="textSecondary">
              {Math.round(status.progress * 100)}%
            </Text>
          </Row>
          <ProgressBar progress={status.progress} accessibilityLabel="Upload" />
        </Card>
      )}
      <Button label="Cancel upload" variant="secondary" onPress={onCancel} />
    </>
  );
}
