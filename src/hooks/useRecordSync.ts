export function useRecordSync(): void {}
