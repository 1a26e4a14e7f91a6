import MedicalDisclaimer from '../components/MedicalDisclaimer';
import PageTitle from '../components/PageTitle';
import Screen from '../components/Screen';
import Section from '../components/Section';
import Text from '../components/Text';
import { t } from '../i18n';

const ICONS = {
  experience: 'person-outline',
  respect: 'heart-outline',
  facts: 'checkmark-circle-outline',
  process: 'flag-outline',
};

export default function StandardsScreen() {
  return (
    <Screen title={t('reports.standards.title')}>
      <PageTitle title={t('reports.standards.heading')} subtitle={t('reports.standards.intro')} />
      {Object.entries(ICONS).map(([topic, icon]) => (
        <Section key={topic} card icon={icon} title={t(`reports.standards.${topic}.title`)}>
          <Text variant="supporting">{t(`reports.standards.${topic}.body`)}</Text>
        </Section>
      ))}
      <MedicalDisclaimer />
    </Screen>
  );
}
