export { useEnableAlerts } from './use-enable-alerts';
export { useNotificationPermission } from './use-notification-permission';
