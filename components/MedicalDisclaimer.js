import { t } from '../i18n';
import Notice from './Notice';

export default function MedicalDisclaimer() {
  return (
    <Notice
      icon="medkit-outline"
      title={t('common.disclaimer.title')}
      message={t('common.disclaimer.message')}
    />
  );
}
