import { lifetimeCountsSchema } from '@creator/contracts/usageApi';
import type { z } from 'zod';
import { accountSchema } from '../domain/account.ts';
import { brandSchema } from '../domain/brand.ts';
import { captureDraftSchema } from '../domain/captureDraft.ts';
import { ideaSchema } from '../domain/idea.ts';
import { DEFAULT_NOTIFICATION_SETTINGS, notificationSettingsSchema } from '../domain/notificationSettings.ts';
import { postSchema } from '../domain/post.ts';
import { DEFAULT_PREFERENCES, preferencesSchema } from '../domain/preferences.ts';
import { profileSchema } from '../domain/profile.ts';
import { queuedRequestSchema } from '../domain/queuedRequest.ts';
import { reviewLinkSchema } from '../domain/reviewLink.ts';
import { DEFAULT_TELEPROMPTER_SETTINGS, teleprompterSettingsSchema } from '../domain/teleprompterSettings.ts';
import type { Collection } from './Collection.ts';

/** Each record of a collection has its own storage key, `<collection>/<id>`. */
export const COLLECTION_SCHEMAS = {
  brands: brandSchema,
  ideas: ideaSchema,
  posts: postSchema,
  queuedRequests: queuedRequestSchema,
  reviewLinks: reviewLinkSchema,
};

/** Each value has one storage key, its name. */
export const VALUE_SCHEMAS = {
  /** Null until onboarding is complete. */
  profile: profileSchema.nullable(),
  account: accountSchema.nullable(),
  captureDraft: captureDraftSchema.nullable(),
  lifetimeCounts: lifetimeCountsSchema,
  notificationSettings: notificationSettingsSchema,
  preferences: preferencesSchema,
  teleprompterSettings: teleprompterSettingsSchema,
};

export type CollectionName = keyof typeof COLLECTION_SCHEMAS;
export type ValueName = keyof typeof VALUE_SCHEMAS;
export type Records = { [Name in CollectionName]: z.infer<(typeof COLLECTION_SCHEMAS)[Name]> };
export type Values = { [Name in ValueName]: z.infer<(typeof VALUE_SCHEMAS)[Name]> };
export type Collections = { [Name in CollectionName]: Collection<Records[Name]> };

export const DEFAULT_VALUES: Values = {
  profile: null,
  account: null,
  captureDraft: null,
  lifetimeCounts: { ideaCount: 0, firstCutCount: 0 },
  notificationSettings: DEFAULT_NOTIFICATION_SETTINGS,
  preferences: DEFAULT_PREFERENCES,
  teleprompterSettings: DEFAULT_TELEPROMPTER_SETTINGS,
};

/** State that is not persisted. */
export type TransientState = {
  isOnline: boolean;
  /** The queued requests that are being sent, by id, with their progress from 0 to 1. */
  requestProgress: ReadonlyMap<string, number>;
  /** Storage keys that could not be read at launch. Their contents stay in storage. */
  unreadableKeys: readonly string[];
};

export type AppState = Collections & Values & TransientState;
