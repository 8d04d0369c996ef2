export interface SystemSettings {
  /** Opens this app's page in the system settings, where a denied permission can be granted. */
  openAppSettings(): Promise<void>;
}
