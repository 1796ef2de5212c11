/** A JPEG on the device that has not been uploaded. */
export interface PhotoFile {
  name: string;
  /** Displayable by an image component. */
  uri: string;
  savedAtMs: number;
}
