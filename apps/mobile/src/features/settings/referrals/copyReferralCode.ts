import { toast } from 'sonner-native';
import type { Services } from '../../../device/Services.ts';

export async function copyReferralCode({ clipboard, playHaptic }: Services, code: string): Promise<void> {
  await clipboard.copyText(code);
  playHaptic('success');
  toast.success('Code copied');
}
