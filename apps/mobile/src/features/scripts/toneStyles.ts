import type { Tone } from '@creator/contracts/scripts';
import BookOpen from 'lucide-react-native/icons/book-open';
import Flame from 'lucide-react-native/icons/flame';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MoveRight from 'lucide-react-native/icons/move-right';
import Swords from 'lucide-react-native/icons/swords';
import Zap from 'lucide-react-native/icons/zap';
import type { IconComponent } from '../../design-system/Icon.tsx';

export const TONE_STYLES: Record<Tone, { label: string; description: string; icon: IconComponent }> = {
  straightUp: { label: 'Straight-up', description: 'No fluff', icon: MoveRight },
  spicy: { label: 'Spicy', description: 'A little bite', icon: Flame },
  controversial: { label: 'Controversial', description: 'Pick a side', icon: Swords },
  teacher: { label: 'Teacher', description: 'Step by step', icon: GraduationCap },
  storyteller: { label: 'Storyteller', description: 'Set the scene', icon: BookOpen },
  hype: { label: 'Hype', description: 'All energy', icon: Zap },
};
