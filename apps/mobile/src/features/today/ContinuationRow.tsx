import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IdeaThumbnail } from '../../components/IdeaThumbnail.tsx';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { Icon } from '../../design-system/Icon.tsx';
import { spacing } from '../../design-system/layout.ts';
import { PressableScale } from '../../design-system/PressableScale.tsx';
import { Row } from '../../design-system/Row.tsx';
import { Text } from '../../design-system/Text.tsx';
import type { IdeaAction } from '../../domain/selectNextAction.ts';
import { DismissButton } from './DismissButton.tsx';
import { useIdeaAction } from './useIdeaAction.ts';

export function ContinuationRow({ action }: { action: IdeaAction }): ReactNode {
  const { description, startAction, dismissWithUndo } = useIdeaAction(action);
  return (
    <Row gap={spacing.md} style={styles.row}>
      <PressableScale
        aria-label={`Continue ${action.idea.title}: ${description.buttonLabel}`}
        onPress={startAction}
        style={styles.button}
      >
        <IdeaThumbnail idea={action.idea} width={44} height={44} />
        <View style={styles.labels}>
          <Text variant="calloutStrong" numberOfLines={1}>
            {action.idea.title}
          </Text>
          <Row gap={spacing.xs}>
            <Text variant="footnote" color="textSecondary" style={commonStyles.shrink}>
              {description.status} ·{' '}
              <Text variant="footnoteStrong" color="accentText">
                {description.buttonLabel}
              </Text>
            </Text>
            <Icon icon={ArrowRight} size={14} color="accentText" strokeWidth={2.5} />
          </Row>
        </View>
      </PressableScale>
      <DismissButton color="textSecondary" onPress={dismissWithUndo} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.xl, paddingVertical: 14 },
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1, gap: 2 },
});
