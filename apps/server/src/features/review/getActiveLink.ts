import { getReviewLinkStatus } from '@creator/contracts/reviewRules';
import type { CoreDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/ApiError.ts';
import { hashReviewToken } from './reviewLinksService.ts';
import { findLinkByTokenHash, type ReviewLinkRow } from './reviewRepository.ts';

export type InactiveLinkReason = 'notFound' | 'expired' | 'revoked';

export class InactiveLinkError extends ApiError {
  readonly reason: InactiveLinkReason;

  constructor(reason: InactiveLinkReason) {
    super('notFound', `token has no active review link (${reason})`);
    this.name = 'InactiveLinkError';
    this.reason = reason;
  }
}

/** The access check of every reviewer request. Throws `InactiveLinkError`. */
export async function getActiveLink(
  { database, clock }: Pick<CoreDependencies, 'database' | 'clock'>,
  token: string,
): Promise<ReviewLinkRow & { mediaId: string }> {
  const link = await findLinkByTokenHash(database, hashReviewToken(token));
  if (!link) throw new InactiveLinkError('notFound');
  const status = getReviewLinkStatus(link, clock.getCurrentTime());
  if (status !== 'active') throw new InactiveLinkError(status);
  if (link.mediaId === null) throw new InactiveLinkError('expired');
  return { ...link, mediaId: link.mediaId };
}
