import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Toaster } from 'sonner-native';
import { Icon } from './Icon.tsx';
import { radii } from './layout.ts';
import { useTheme } from './theme.tsx';
import { typography } from './typography.ts';

/** Draws the toasts of sonner-native's `toast` in the app's style. */
export function ToastHost(): ReactNode {
  const { colors, colorScheme } = useTheme();
  return (
    <Toaster
      theme={colorScheme}
      visibleToasts={1}
      icons={{
        success: <Icon icon={CircleCheck} color="success" />,
        error: <Icon icon={CircleAlert} color="danger" />,
      }}
      toastOptions={{
        style: { backgroundColor: colors.surfaceRaised, borderRadius: radii.card },
        titleStyle: { ...typography.calloutStrong, fontWeight: 'normal', color: colors.textPrimary },
        descriptionStyle: { ...typography.footnote, color: colors.textSecondary },
      }}
    />
  );
}
