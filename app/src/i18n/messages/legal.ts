import { defineMessages } from '../defineMessages';
import { legalPrivacy } from './legalPrivacy';
import { legalTerms } from './legalTerms';

export const legal = defineMessages({
  en: { effectiveDate: 'Effective {{date}}', privacy: legalPrivacy.en, terms: legalTerms.en },
  id: { effectiveDate: 'Berlaku sejak {{date}}', privacy: legalPrivacy.id, terms: legalTerms.id },
});
