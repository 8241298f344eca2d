import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GlyphName } from '../Glyph';
import { MessageView } from '../MessageView';

type Props = { reason: 'offline' | 'missing' | 'erased' | 'noWaves' };

const ICONS: Record<Props['reason'], GlyphName> = {
  offline: 'wifi-off',
  missing: 'map-marker-question-outline',
  erased: 'map-marker-off-outline',
  noWaves: 'waves',
};

/** Explains why there is no track to draw. */
export function TrackMessage({ reason }: Props): ReactElement {
  const { t } = useTranslation('sessions');
  return (
    <MessageView
      icon={ICONS[reason]}
      title={t(`tracks.${reason}.title`)}
      message={t(`tracks.${reason}.message`)}
    />
  );
}
