/** `prompt`: the system can still ask. `denied`: only the system settings can grant it. */
export type PermissionStatus = 'granted' | 'prompt' | 'denied';

/** One operating system permission, such as the microphone or notifications. */
export interface Permission {
  getStatus(): Promise<PermissionStatus>;
  /** Shows the system prompt if the status is `prompt`, and resolves with the new status. */
  request(): Promise<PermissionStatus>;
}
