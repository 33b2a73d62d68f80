import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useTheme } from './theme.tsx';

const DOT_SIZE = 4;
const DOT_STRIDE = 7;

/** A silent waveform. It fills the free width of a row. */
export function DottedLine(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <Svg width="100%" height={DOT_SIZE}>
        <Line
          x1={DOT_STRIDE}
          x2="100%"
          y1="50%"
          y2="50%"
          stroke={colors.separator}
          strokeWidth={DOT_SIZE}
          strokeLinecap="round"
          strokeDasharray={[0.01, DOT_STRIDE]}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, justifyContent: 'center' } });
