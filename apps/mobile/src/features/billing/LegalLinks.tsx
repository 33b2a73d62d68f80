import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../design-system/layout.ts';
import { PressableScale } from '../../design-system/PressableScale.tsx';
import { Row } from '../../design-system/Row.tsx';
import { Text } from '../../design-system/Text.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../../design-system/typography.ts';
import { useServices } from '../../device/useServices.ts';

export function LegalLinks(): ReactNode {
  const { configuration } = useServices();
  return (
    <Row gap={2} justify="center" style={styles.links}>
      <Text variant="footnote" color="textTertiary" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
        Renews until you cancel ·
      </Text>
      <LegalLink label="Terms" url={configuration.termsUrl} />
      <Text variant="footnote" color="textTertiary" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
        ·
      </Text>
      <LegalLink label="Privacy" url={configuration.privacyUrl} />
    </Row>
  );
}

function LegalLink({ label, url }: { label: string; url: string }): ReactNode {
  const { openUrl } = useServices();
  return (
    <PressableScale role="link" onPress={() => openUrl(url)} style={styles.link}>
      <Text
        variant="footnote"
        color="textTertiary"
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        style={styles.linkText}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  links: { flexWrap: 'wrap', marginVertical: -spacing.sm },
  link: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 2,
  },
  linkText: { textDecorationLine: 'underline' },
});
