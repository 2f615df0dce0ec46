export function useProtocolIndexing(): void {}
