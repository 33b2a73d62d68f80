import type { FilmSlot } from './filmSlot.ts';
import { getIdeaNextStep, type IdeaNextStep } from './getIdeaNextStep.ts';
import type { Idea } from './idea.ts';
import { getLocalDate } from './localDate.ts';
import type { Post } from './post.ts';
import type { BlockedStage } from './profile.ts';

type PendingStep = Exclude<IdeaNextStep, { kind: 'viewOutbox' }>;

/** The next step of one idea. `filmSlot` is set when a film slot is the reason to offer it. */
export type IdeaAction = { idea: Idea; step: PendingStep; filmSlot: FilmSlot | null; dismissalKeys: string[] };

export type NextAction =
  | { kind: 'overdueFilmSlot' | 'readyCut' | 'keptVideoHook'; ideaAction: IdeaAction }
  | { kind: 'capture'; continuation: IdeaAction | null };

type NextActionInput = {
  ideas: readonly Idea[];
  posts: readonly Pick<Post, 'source' | 'state'>[];
  blockedStage: BlockedStage;
  dismissedActionKeys: readonly string[];
  now: Date;
};

const STEP_STAGES: Record<PendingStep['kind'], BlockedStage> = {
  buildVideoHooks: 'scripting',
  reviewVideoHooks: 'scripting',
  chooseVideoHook: 'scripting',
  writeScript: 'scripting',
  film: 'filming',
  createCut: 'editing',
  exportCut: 'posting',
  publish: 'posting',
};

/**
 * In order: an overdue film slot, a cut that is ready but unscheduled, a kept video hook whose idea has
 * no script, then capture. Among equals, the earliest film slot or the newest idea comes first.
 */
export function selectNextAction({
  ideas,
  posts,
  blockedStage,
  dismissedActionKeys,
  now,
}: NextActionInput): NextAction {
  const dismissedKeys = new Set(dismissedActionKeys);
  const isOffered = (action: IdeaAction): boolean => action.dismissalKeys.some((key) => !dismissedKeys.has(key));

  const filmSlotAction = findEarliestFilmSlotAction(ideas.flatMap(listFilmSlotActions).filter(isOffered));
  if (filmSlotAction && new Date(filmSlotAction.filmSlot.scheduledAt) <= now)
    return { kind: 'overdueFilmSlot', ideaAction: filmSlotAction };

  const stepActions = listStepActions(ideas, posts).filter(isOffered);
  const readyCut = findNewestAction(stepActions.filter(({ step }) => STEP_STAGES[step.kind] === 'posting'));
  if (readyCut) return { kind: 'readyCut', ideaAction: readyCut };

  const keptVideoHook = findNewestAction(
    stepActions.filter(({ step }) => step.kind === 'writeScript' || step.kind === 'chooseVideoHook'),
  );
  if (keptVideoHook) return { kind: 'keptVideoHook', ideaAction: keptVideoHook };

  if (filmSlotAction && getLocalDate(filmSlotAction.filmSlot.scheduledAt) === getLocalDate(now))
    return { kind: 'capture', continuation: filmSlotAction };
  const blockedAction = findNewestAction(stepActions.filter(({ step }) => STEP_STAGES[step.kind] === blockedStage));
  return { kind: 'capture', continuation: blockedAction ?? findNewestAction(stepActions) };
}

function listStepActions(ideas: readonly Idea[], posts: NextActionInput['posts']): IdeaAction[] {
  const postsByIdeaId = new Map<string, Pick<Post, 'state'>[]>(ideas.map(({ id }) => [id, []]));
  for (const post of posts) {
    if (post.source) postsByIdeaId.get(post.source.ideaId)?.push(post);
  }
  return ideas.flatMap((idea) => {
    const step = getPendingStep(idea, postsByIdeaId.get(idea.id) ?? []);
    return step ? [{ idea, step, filmSlot: null, dismissalKeys: [getStepKey(idea, step)] }] : [];
  });
}

type FilmSlotAction = IdeaAction & { filmSlot: FilmSlot };

/** Dismissing a film slot also dismisses its step, which would otherwise replace it. Moving it offers it again. */
function listFilmSlotActions(idea: Idea): FilmSlotAction[] {
  if (idea.filmSlots.length === 0) return [];
  const script = idea.scripts.at(-1);
  const step: PendingStep | null = script ? { kind: 'film', scriptId: script.id } : getPendingStep(idea, []);
  if (!step) return [];
  return idea.filmSlots
    .filter(({ isCompleted }) => !isCompleted)
    .map((filmSlot) => ({
      idea,
      step,
      filmSlot,
      dismissalKeys: [`${filmSlot.id}/${filmSlot.scheduledAt}`, getStepKey(idea, step)],
    }));
}

function getPendingStep(idea: Idea, posts: readonly Pick<Post, 'state'>[]): PendingStep | null {
  const step = getIdeaNextStep(idea, posts);
  return step?.kind === 'viewOutbox' ? null : step;
}

function getStepKey(idea: Idea, step: PendingStep): string {
  return `${idea.id}/${step.kind}`;
}

function findEarliestFilmSlotAction(actions: FilmSlotAction[]): FilmSlotAction | null {
  if (actions.length === 0) return null;
  return actions.reduce((left, right) => (right.filmSlot.scheduledAt < left.filmSlot.scheduledAt ? right : left));
}

function findNewestAction(actions: IdeaAction[]): IdeaAction | null {
  if (actions.length === 0) return null;
  return actions.reduce((left, right) => (right.idea.createdAt > left.idea.createdAt ? right : left));
}
