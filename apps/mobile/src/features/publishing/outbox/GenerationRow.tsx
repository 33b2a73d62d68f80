import type { ReactNode } from 'react';
import { IdeaThumbnail } from '../../../components/IdeaThumbnail.tsx';
import { POST_STATUS_STYLES, type StatusStyle } from '../../../components/postStatusStyles.ts';
import type { QueuedRequest, RequestPayload } from '../../../domain/queuedRequest.ts';
import { cancelGeneration, retryGeneration } from '../../../operations/generation/requestGeneration.ts';
import { selectRequestStatus, type RequestStatus } from '../../../operations/request-queue/useRequestStatus.ts';
import { useRuntime } from '../../../operations/useRuntime.ts';
import { useAppState } from '../../../store/useAppState.ts';
import { OutboxRow, ROW_THUMBNAIL_SIZE } from './OutboxRow.tsx';

const GENERATION_TITLES: Record<Extract<RequestPayload, { ideaId: string }>['type'], string> = {
  generateVideoHooks: 'Build hooks',
  generateScript: 'Write script',
  rewriteScript: 'Rewrite script',
  generatePostDrafts: 'Draft posts',
};

const REQUEST_STATUS_STYLES: Record<RequestStatus['state'], StatusStyle> = {
  queued: POST_STATUS_STYLES.queued,
  signInRequired: POST_STATUS_STYLES.queued,
  sending: { ...POST_STATUS_STYLES.draft, label: 'Writing' },
  failed: { ...POST_STATUS_STYLES.failed, label: 'Failed' },
};

export function GenerationRow({ request, hasSeparator }: { request: QueuedRequest; hasSeparator: boolean }): ReactNode {
  const runtime = useRuntime();
  const { id, payload, failure } = request;
  const idea = useAppState((state) => ('ideaId' in payload ? state.ideas.get(payload.ideaId) : undefined));
  const requestState = useAppState((state) => selectRequestStatus(state, request).state);
  if (!idea || !('ideaId' in payload)) return null;
  const title = GENERATION_TITLES[payload.type];

  async function openMenu(): Promise<void> {
    const retryItem = { label: 'Try again', runAction: retryGeneration };
    const removeItem = { label: 'Remove from queue', isDestructive: true, runAction: cancelGeneration };
    const item = await runtime.services.dialogs.chooseMenuItem(failure ? [retryItem, removeItem] : [removeItem], title);
    await item?.runAction(runtime, id);
  }

  return (
    <OutboxRow
      thumbnail={<IdeaThumbnail idea={idea} {...ROW_THUMBNAIL_SIZE} />}
      title={title}
      subtitle={idea.title}
      status={REQUEST_STATUS_STYLES[requestState]}
      hasSeparator={hasSeparator}
      onPress={openMenu}
    />
  );
}
