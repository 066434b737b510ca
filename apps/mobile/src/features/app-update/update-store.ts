/** Whether the server has refused this version of the app. It is not stored, so each launch asks the server again. */
export interface UpdateStore {
  isUpdateRequired: () => boolean;
  requireUpdate: () => void;
  subscribe: (listener: () => void) => () => void;
}

export function createUpdateStore(): UpdateStore {
  const listeners = new Set<() => void>();
  let isRequired = false;
  return {
    isUpdateRequired: () => isRequired,
    requireUpdate() {
      isRequired = true;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
