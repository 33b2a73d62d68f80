import { useState, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { ScrubArea } from '../../../design-system/ScrubArea.tsx';

type ChartScrubAreaProps = Omit<ComponentProps<typeof ScrubArea>, 'children'> & {
  renderChart: (width: number) => ReactNode;
};

/** A `ScrubArea` whose chart is drawn at its measured width. */
export function ChartScrubArea({ renderChart, ...scrubAreaProps }: ChartScrubAreaProps): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <ScrubArea {...scrubAreaProps}>
      <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>{renderChart(width)}</View>
    </ScrubArea>
  );
}
