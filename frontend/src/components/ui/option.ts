export interface Option<Value> {
  value: Value;
  label: string;
  /** Shown under the label in an option dialog, and searched with it. */
  description?: string;
}
