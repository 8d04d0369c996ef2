export interface TextSharing {
  /** Opens the system share sheet with `text`. */
  shareText(text: string): Promise<void>;
}
