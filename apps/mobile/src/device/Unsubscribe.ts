/** Removes the listener that a `subscribe…` call added. */
export type Unsubscribe = () => void;

export function toUnsubscribe(subscription: { remove: () => void }): Unsubscribe {
  return () => {
    subscription.remove();
  };
}
