import { t } from '../../i18n';
import Notice from '../Notice';

export default function ConnectionNotice() {
  return <Notice tone="waiting" icon="cloud-offline-outline" message={t('face.needsConnection')} />;
}
