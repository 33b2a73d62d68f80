import type { Unsubscribe } from '../../../apps/mobile/src/device/Unsubscribe.ts';

export type ObservableValue<Value> = {
  getValue: () => Value;
  setValue: (value: Value) => void;
  subscribeToValue: (listener: (value: Value) => void) => Unsubscribe;
};

export function createObservableValue<Value>(initialValue: Value): ObservableValue<Value> {
  const listeners = new Set<(value: Value) => void>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue: (value) => {
      currentValue = value;
      for (const listener of [...listeners]) listener(value);
    },
    subscribeToValue: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
