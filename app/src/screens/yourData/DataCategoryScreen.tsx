import type { DataCategory } from '@alun/core';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SectionHeading } from '@/components/SectionHeading';
import { Typography } from '@/components/Typography';
import type { ScreenProps } from '@/navigation/routes';
import { ContactInfoSection } from './categories/ContactInfoSection';
import { HealthSection } from './categories/HealthSection';
import { IdentifiersSection } from './categories/IdentifiersSection';
import { LocationSection } from './categories/LocationSection';
import { PurchasesSection } from './categories/PurchasesSection';
import { UserContentSection } from './categories/UserContentSection';
import { DataItemList } from './DataItemList';

/** Each section shows the user's values and the category's controls. */
const SECTIONS: Record<DataCategory, ComponentType> = {
  health: HealthSection,
  purchases: PurchasesSection,
  location: LocationSection,
  contactInfo: ContactInfoSection,
  userContent: UserContentSection,
  identifiers: IdentifiersSection,
};

export function DataCategoryScreen({ route }: ScreenProps<'DataCategory'>): ReactElement {
  const { t } = useTranslation('accountData');
  const { category } = route.params;
  const Section = SECTIONS[category];
  return (
    <ScreenLayout title={t(`categories.${category}.title`)}>
      <Typography color="textSecondary">{t(`categories.${category}.purpose`)}</Typography>
      <Section />
      <SectionHeading title={t('sections.items')} />
      <DataItemList category={category} />
    </ScreenLayout>
  );
}
