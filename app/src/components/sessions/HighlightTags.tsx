import type { WaveHighlight } from '@alun/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { highlightColors } from '@/theme/sessions';
import { StatusTag } from '../StatusTag';

type Props = { highlights: readonly WaveHighlight[] };

export function HighlightTags({ highlights }: Props): ReactElement[] {
  const { t } = useTranslation('sessions');
  return highlights.map((highlight) => (
    <StatusTag
      key={highlight}
      label={t(`highlights.${highlight}`)}
      color={highlightColors[highlight]}
    />
  ));
}
