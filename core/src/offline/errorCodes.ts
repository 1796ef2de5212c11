export const OFFLINE_ERROR_CODES = [
  "storage-full",
  "queue-full",
  "earlier-edit-rejected",
  "part-not-created",
] as const;
