import { toast } from 'sonner-native';
import type { ReviewLink } from '../../domain/reviewLink.ts';
import { requireSession } from '../../operations/account/requireSession.ts';
import type { AppRuntime } from '../../operations/AppRuntime.ts';
import { revokeReviewLink } from '../../operations/review/revokeReviewLink.ts';

export async function copyLink({ services }: AppRuntime, { url }: ReviewLink): Promise<void> {
  await services.clipboard.copyText(url);
  services.playHaptic('success');
  toast.success('Link copied');
}

function openLink({ services }: AppRuntime, { url }: ReviewLink): Promise<void> {
  return services.openUrl(url);
}

async function confirmRevocation(runtime: AppRuntime, reviewLink: ReviewLink): Promise<void> {
  const isConfirmed = await runtime.services.dialogs.confirmAction({
    title: 'Turn off this link?',
    message: 'Nobody will be able to watch or comment through it again. Its comments stay here.',
    confirmLabel: 'Turn off',
    isDestructive: true,
  });
  if (isConfirmed && (await requireSession(runtime))) revokeReviewLink(runtime, reviewLink);
}

export async function openLinkMenu(runtime: AppRuntime, reviewLink: ReviewLink): Promise<void> {
  const item = await runtime.services.dialogs.chooseMenuItem([
    { label: 'Copy link', runAction: copyLink },
    { label: 'Open in browser', runAction: openLink },
    { label: 'Turn off link', isDestructive: true, runAction: confirmRevocation },
  ]);
  await item?.runAction(runtime, reviewLink);
}
