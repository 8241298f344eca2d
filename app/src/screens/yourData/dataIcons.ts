import type { DataCategory, StorageLocation } from '@alun/core';
import type { GlyphName } from '@/components/Glyph';

export const CATEGORY_ICONS: Record<DataCategory, GlyphName> = {
  health: 'heart-pulse',
  purchases: 'receipt-text-outline',
  location: 'map-marker-path',
  contactInfo: 'email-outline',
  userContent: 'note-text-outline',
  identifiers: 'fingerprint',
};

export const LOCATION_ICONS: Record<StorageLocation, GlyphName> = {
  watch: 'watch-variant',
  phone: 'cellphone',
  account: 'cloud-outline',
  healthStore: 'heart-outline',
};
