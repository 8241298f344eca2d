import type { BackupState } from '@/hooks/sessions/useBackupState';
import type { ColorName } from '@/theme';
import type { GlyphName } from '../Glyph';

export const BACKUP_APPEARANCE: Record<BackupState, { icon: GlyphName; color: ColorName }> = {
  uploaded: { icon: 'cloud-check-outline', color: 'textSecondary' },
  queued: { icon: 'cloud-upload-outline', color: 'info' },
  offline: { icon: 'cloud-clock-outline', color: 'info' },
  consentRequired: { icon: 'cloud-off-outline', color: 'warning' },
  failed: { icon: 'cloud-alert-outline', color: 'danger' },
  signedOut: { icon: 'cellphone', color: 'textSecondary' },
  notQueued: { icon: 'cellphone', color: 'textSecondary' },
};
