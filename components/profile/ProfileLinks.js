import { useRegion } from '../../hooks/useConfig';
import { t } from '../../i18n';
import { countryName } from '../../utils/countries';
import MailSwitch from '../requests/MailSwitch';
import Row from '../Row';
import RowGroup from '../RowGroup';
import LegalLinks from './LegalLinks';

export default function ProfileLinks({ isSignedIn }) {
  const region = useRegion();
  return (
    <>
      <RowGroup title={t('profile.groups.activity')}>
        {isSignedIn && <Row icon="heart-outline" title={t('common.favorites')} href="/favorites" />}
        {isSignedIn && <Row icon="star-outline" title={t('profile.links.reviews')} href="/profile/reviews" />}
        {isSignedIn && <Row icon="cube-outline" title={t('reports.pack.mine')} href="/packs" />}
        <Row icon="time-outline" title={t('profile.links.history')} href="/history" />
      </RowGroup>
      <RowGroup title={t('profile.groups.settings')}>
        <Row
          icon="globe-outline"
          title={t('profile.region.title')}
          value={region ? countryName(region) : t('profile.region.unset')}
          href="/profile/region"
        />
        <Row icon="people-outline" title={t('profile.links.standards')} href="/standards" />
      </RowGroup>
      <MailSwitch />
      <LegalLinks />
    </>
  );
}
