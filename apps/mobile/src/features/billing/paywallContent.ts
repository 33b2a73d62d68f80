import { FREE_IDEA_LIMIT, GENERATION_LIMITS, type PaidTier } from '@creator/contracts/tiers';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import GalleryHorizontalEnd from 'lucide-react-native/icons/gallery-horizontal-end';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Send from 'lucide-react-native/icons/send';
import type { IconComponent } from '../../design-system/Icon.tsx';
import { MAX_BRAND_COUNT } from '../../domain/brandDetails.ts';
import { formatCount } from '../../domain/formatCount.ts';
import type { PaywallReason } from '../../operations/billing/requireTier.ts';

export const REASON_TEXTS: Record<PaywallReason, string> = {
  browsing: 'Post more often, with less effort.',
  ideaLimit: `You’ve used your ${FREE_IDEA_LIMIT} free ideas.`,
  generationLimit: 'You’ve used all your generations.',
  firstCutLimit: 'You’ve used your free First Cut.',
  publishing: 'Pro adapts and posts your videos for you.',
  calendar: 'The calendar comes with Pro.',
  insights: 'Insights come with Pro.',
  brands: 'More brands come with Studio.',
  reviewLinks: 'Review links come with Studio.',
  watchTime: 'Watch time comes with Studio.',
};

export const TIER_FEATURES: Record<PaidTier, { icon: IconComponent; label: string }[]> = {
  pro: [
    { icon: InfinityIcon, label: 'Unlimited ideas and First Cuts' },
    { icon: GalleryHorizontalEnd, label: `${formatCount(GENERATION_LIMITS.pro, 'generation')} a month` },
    { icon: Send, label: 'Adapt, schedule and publish' },
    { icon: ChartNoAxesColumn, label: 'Calendar and insights' },
  ],
  studio: [
    { icon: InfinityIcon, label: 'Everything in Pro' },
    { icon: GalleryHorizontalEnd, label: `${formatCount(GENERATION_LIMITS.studio, 'generation')} a month` },
    { icon: CircleUserRound, label: `Up to ${MAX_BRAND_COUNT} brands and their voices` },
    { icon: MessageCircle, label: 'Review links and watch time' },
  ],
};
