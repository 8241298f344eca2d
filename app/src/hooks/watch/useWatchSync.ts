export function useWatchSync(): void {}
