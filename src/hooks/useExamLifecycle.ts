export function useExamLifecycle(): void {}
