export function useRealtimeSync(): void {}
