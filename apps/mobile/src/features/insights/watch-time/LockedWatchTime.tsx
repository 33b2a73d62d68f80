import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import Scissors from 'lucide-react-native/icons/scissors';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { LockedFeature } from '../../../components/LockedFeature.tsx';
import { SCREEN_MARGIN } from '../../../design-system/layout.ts';
import { NavigationBar } from '../../../design-system/NavigationBar.tsx';
import { RetentionPlot } from '../charts/RetentionPlot.tsx';

const BENEFITS = [
  { icon: TrendingDown, label: 'Your Shorts retention, beat by beat' },
  { icon: MessageSquareQuote, label: 'What you said when they left' },
  { icon: Scissors, label: 'A tighter cut in one tap' },
];

const ILLUSTRATED_PERCENTAGES = [100, 92, 87, 85, 84, 83, 82, 81, 80, 72, 62, 54, 53, 52, 51, 50, 49, 48, 47, 45, 43];
const ILLUSTRATION = {
  height: 200,
  curve: ILLUSTRATED_PERCENTAGES.map((percentage, index) => ({
    positionRatio: index / (ILLUSTRATED_PERCENTAGES.length - 1),
    viewerRatio: percentage / 100,
  })),
  dropOff: { startRatio: 0.4, endRatio: 0.55, lossRatio: 0.26 },
  videoAxis: {
    durationMs: 30_000,
    beatSpans: [
      { beatIndex: 0, startMs: 0, endMs: 3000 },
      { beatIndex: 1, startMs: 3000, endMs: 10_000 },
      { beatIndex: 2, startMs: 10_000, endMs: 19_000 },
      { beatIndex: 3, startMs: 19_000, endMs: 30_000 },
    ],
  },
};

export function LockedWatchTime(): ReactNode {
  const { width } = useWindowDimensions();
  return (
    <LockedFeature
      header={<NavigationBar title="Watch time" />}
      requiredTier="studio"
      reason="watchTime"
      illustration={<RetentionPlot {...ILLUSTRATION} width={width - 2 * SCREEN_MARGIN} />}
      title="Find the line that loses your viewers"
      benefits={BENEFITS}
    />
  );
}
