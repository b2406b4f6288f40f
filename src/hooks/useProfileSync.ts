export function useProfileSync(): void {}
