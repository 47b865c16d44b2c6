export function useSupportLifecycle(): void {}
