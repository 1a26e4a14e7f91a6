import { t } from '../../i18n';

const ICONS = {
  account: 'person-outline',
  verification: 'shield-checkmark-outline',
  content: 'document-text-outline',
  other: 'chatbubble-outline',
};

/** A category's `{ value, label, icon }`. One that only a newer server knows shows as Other. */
export function describeCategory(category) {
  const value = ICONS[category] ? category : 'other';
  return { value, label: t(`tickets.categories.${value}`), icon: ICONS[value] };
}
