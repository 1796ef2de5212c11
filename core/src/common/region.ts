export const FUNCTIONS_REGION = "europe-west1";

/** Base URL of a deployed project's HTTPS functions. */
export function getFunctionsUrl(projectId: string): string {
  return `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`;
}
