export function useAttachmentUploads(): void {}
