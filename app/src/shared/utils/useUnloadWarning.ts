/** A phone's app has no page to close or reload. */
export function useUnloadWarning(_isDirty: boolean) {}
