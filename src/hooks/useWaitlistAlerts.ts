export function useWaitlistAlerts(): void {}
