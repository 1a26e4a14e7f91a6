import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import Button from '../Button';

export default function StaffProductLink({ product }) {
  const { user } = useSession();
  if (!user?.isModerator) return null;
  return (
    <Button
      variant="secondary"
      icon="create-outline"
      title={t('staff.product.link')}
      href={`/staff/products/${product.id}`}
    />
  );
}
