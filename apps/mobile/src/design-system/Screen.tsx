import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStyles } from './commonStyles.ts';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody.tsx';
import { useTheme } from './theme.tsx';

type ScreenProps = ScreenBodyProps & {
  /** A `NavigationBar` or `LargeTitleHeader`. */
  header?: ReactNode;
  /** Drawn behind everything, from edge to edge. */
  backdrop?: ReactNode;
};

/** The root of every full screen. It applies the safe areas and the status bar style. */
export function Screen({ header, backdrop, ...bodyProps }: ScreenProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={[commonStyles.fill, { paddingTop: insets.top, backgroundColor: colors.background }]}>
      {isFocused && <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />}
      {backdrop ? <View style={StyleSheet.absoluteFill}>{backdrop}</View> : null}
      {header}
      <ScreenBody {...bodyProps} />
    </View>
  );
}
