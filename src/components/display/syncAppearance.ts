export const SYNC_APPEARANCE = {
  failed: {icon: 'cloud-alert-outline', tone: 'danger'},
  offline: {icon: 'cloud-off-outline', tone: 'warning'},
  unreachable: {icon: 'cloud-off-outline', tone: 'warning'},
  pending: {icon: 'cloud-upload-outline', tone: 'primary'},
  synced: {icon: 'cloud-check-outline', tone: 'success'},
} as const;
