export function useOriginalPageDownloads(): void {}
