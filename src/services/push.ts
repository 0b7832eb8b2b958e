export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface Push {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<void>;
  getToken(): Promise<string>;
  /** Creates or renames an Android notification channel; does nothing on iOS. */
  setChannel(channelId: string, name: string): void;
  /** Reports each tap once, also the one that started the app. Returns the unsubscribe function. */
  subscribeToTaps(onTap: (data: unknown) => void): () => void;
}
