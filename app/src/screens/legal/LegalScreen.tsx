import {
  DATA_CATEGORIES,
  DELETION_MARKER_DAY_COUNT,
  PLAN_LIMITS,
  PRIVACY_POLICY_VERSION,
} from '@alun/core';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SectionHeading } from '@/components/SectionHeading';
import { Typography } from '@/components/Typography';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/hooks/useRuntime';
import type { ScreenProps } from '@/navigation/routes';
import { space } from '@/theme';
import { DataItemList } from '../yourData/DataItemList';

const EFFECTIVE_DATES = { privacy: PRIVACY_POLICY_VERSION, terms: '2027-01-07' };

/** The privacy policy ends with the data inventory itself, so the two cannot disagree. */
export function LegalScreen({ route }: ScreenProps<'Legal'>): ReactElement {
  const { t } = useTranslation(['legal', 'accountData']);
  const { formatDate } = useFormat();
  const { operator } = useServices();
  const { document } = route.params;
  const sections: Record<string, { title: string; text: string }> = t(`${document}.sections`, {
    returnObjects: true,
    replace: { operator, limits: PLAN_LIMITS, markerDayCount: DELETION_MARKER_DAY_COUNT },
  });
  const date = formatDate(Date.parse(EFFECTIVE_DATES[document]), 'UTC', 'date');
  return (
    <ScreenLayout title={t(`${document}.title`)} subtitle={t('effectiveDate', { date })}>
      {Object.values(sections).map(({ title, text }) => (
        <Fragment key={title}>
          <Typography role="heading" aria-level={2} variant="heading" style={styles.heading}>
            {title}
          </Typography>
          {text.split('\n').map((paragraph) => (
            <Typography key={paragraph} color="textSecondary" selectable>
              {paragraph}
            </Typography>
          ))}
        </Fragment>
      ))}
      {document === 'privacy' &&
        DATA_CATEGORIES.map((category) => (
          <Fragment key={category}>
            <SectionHeading title={t(`accountData:categories.${category}.title`)} />
            <Typography color="textSecondary">
              {t(`accountData:categories.${category}.purpose`)}
            </Typography>
            <DataItemList category={category} />
          </Fragment>
        ))}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: space.md } });
