import { t } from '../../i18n';
import Button from '../Button';

/** For staff: opens an account's history. Nothing for a deleted account. Other props go to the button. */
export default function AccountLink({ userId, ...button }) {
  if (!userId) return null;
  return (
    <Button
      compact
      variant="quiet"
      icon="person-circle-outline"
      title={t('reports.account.open')}
      href={`/staff/users/${userId}`}
      {...button}
    />
  );
}
