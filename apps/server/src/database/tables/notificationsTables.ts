export type NotificationsTables = {
  /** `pushToken` is an APNs device token in lowercase. It belongs to the session that registered it last. */
  pushTokens: { pushToken: string; sessionId: string; userId: string };
};
