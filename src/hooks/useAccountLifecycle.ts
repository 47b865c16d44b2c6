export function useAccountLifecycle(): void {}
