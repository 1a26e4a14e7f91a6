import { StyleSheet, View } from 'react-native';
import { useConfig } from '../../hooks/useConfig';
import { t } from '../../i18n';
import { openLink } from '../../services/links';
import { space } from '../../utils/theme';
import Button from '../Button';
import Row from '../Row';
import RowGroup from '../RowGroup';

/** The privacy policy, terms and support address that the operator has set. `compact` makes them a footer. */
export default function LegalLinks({ compact }) {
  const { privacyUrl, termsUrl, supportEmail } = useConfig();
  const links = [
    privacyUrl && { name: 'privacy', url: privacyUrl, icon: 'lock-closed-outline' },
    termsUrl && { name: 'terms', url: termsUrl, icon: 'document-text-outline' },
    supportEmail && {
      name: 'support',
      url: `mailto:${supportEmail}`,
      icon: 'mail-outline',
      subtitle: supportEmail,
    },
  ].filter(Boolean);
  const linkTo = ({ name, url }) => ({
    role: 'link',
    title: t(`profile.legal.${name}`),
    onPress: () => openLink(url),
  });

  if (links.length === 0) return null;
  if (compact) {
    return (
      <View style={styles.footer}>
        {links.map((link) => (
          <Button key={link.name} compact variant="quiet" style={styles.link} {...linkTo(link)} />
        ))}
      </View>
    );
  }
  return (
    <RowGroup title={t('profile.groups.about')}>
      {links.map((link) => (
        <Row key={link.name} icon={link.icon} subtitle={link.subtitle} {...linkTo(link)} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { paddingHorizontal: space.sm },
});
