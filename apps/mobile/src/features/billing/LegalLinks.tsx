import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../design-system/layout.ts';
import { PressableScale } from '../../design-system/PressableScale.tsx';
import { Row } from '../../design-system/Row.tsx';
import { Text } from '../../design-system/Text.tsx';
import { useServices } from '../../device/useServices.ts';

const LINK_HIT_SLOP = { top: 20, bottom: 6, left: 4, right: 4 };

export function LegalLinks(): ReactNode {
  const { configuration } = useServices();
  return (
    <Row gap={spacing.xs} justify="center" style={styles.links}>
      <Text variant="footnote" color="textTertiary">
        Renews until you cancel ·
      </Text>
      <LegalLink label="Terms" url={configuration.termsUrl} />
      <Text variant="footnote" color="textTertiary">
        ·
      </Text>
      <LegalLink label="Privacy" url={configuration.privacyUrl} />
    </Row>
  );
}

function LegalLink({ label, url }: { label: string; url: string }): ReactNode {
  const { openUrl } = useServices();
  return (
    <PressableScale role="link" hitSlop={LINK_HIT_SLOP} onPress={() => openUrl(url)}>
      <Text variant="footnote" color="textTertiary" style={styles.link}>
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  links: { flexWrap: 'wrap', marginBottom: spacing.xs },
  link: { textDecorationLine: 'underline' },
});
