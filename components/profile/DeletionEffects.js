import { t } from '../../i18n';
import Row from '../Row';
import RowGroup from '../RowGroup';

const ERASED = {
  profile: 'person-outline',
  saved: 'heart-outline',
  sent: 'chatbubbles-outline',
  device: 'phone-portrait-outline',
};

/** What deleting an account erases, and what it keeps. */
export default function DeletionEffects({ deleteReviews }) {
  return (
    <>
      <RowGroup title={t('profile.deletion.erasedTitle')}>
        {Object.entries(ERASED).map(([name, icon]) => (
          <Row key={name} icon={icon} title={t(`profile.deletion.erased.${name}`)} />
        ))}
        {deleteReviews && <Row icon="star-outline" title={t('profile.deletion.reviews')} />}
      </RowGroup>
      <RowGroup title={t('profile.deletion.keptTitle')}>
        {!deleteReviews && (
          <Row
            icon="star-outline"
            title={t('profile.deletion.reviews')}
            subtitle={t('profile.deletion.reviewsHint')}
          />
        )}
        <Row icon="cube-outline" title={t('profile.deletion.keptProducts')} />
        <Row
          icon="finger-print-outline"
          title={t('profile.deletion.keptHash')}
          subtitle={t('profile.deletion.keptHashHint')}
        />
      </RowGroup>
    </>
  );
}
