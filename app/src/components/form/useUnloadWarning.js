/** A phone has no tab to close or page to reload. The web twin warns before either. */
export function useUnloadWarning() {}
