export const NOTIFICATION_SETTINGS_PATH = '/settings/notifications';
