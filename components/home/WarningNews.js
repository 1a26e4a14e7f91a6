import { StyleSheet } from 'react-native';
import { headlineOf } from '../../domain/verdict';
import { useWarningNews } from '../../hooks/useVerdicts';
import { t } from '../../i18n';
import { dismissWarnings } from '../../services/scanner/history';
import { showToast } from '../../stores/toast';
import { resultHref } from '../../utils/navigation';
import { colors, space } from '../../utils/theme';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Card from '../Card';
import VerdictBadge from '../product/VerdictBadge';
import Section from '../Section';
import Text from '../Text';

function NewsCard({ listing, names }) {
  const { barcode, name, warnings } = listing;
  return (
    <Card tone="failed" style={styles.card}>
      <VerdictBadge headline={headlineOf(listing)} />
      <Text variant="strong" role="alert">
        {name}
      </Text>
      <Text variant="note" numberOfLines={3}>
        {warnings[0].text}
      </Text>
      <ButtonRow>
        <Button
          compact
          grow
          variant="ink"
          title={t('verdict.news.open')}
          label={t('verdict.news.openOf', { name })}
          href={resultHref({ digits: barcode }, { listings: [listing] })}
        />
        <Button
          compact
          variant="secondary"
          title={t('verdict.news.dismiss')}
          label={t('verdict.news.dismissOf', { name })}
          onPress={() => dismissWarnings(names).catch(() => showToast(t('errors.storage_failed')))}
        />
      </ButtonRow>
    </Card>
  );
}

/** Tells the shopper of warnings on what they scanned or saved earlier. */
export default function WarningNews() {
  const news = useWarningNews();
  if (news.length === 0) return null;
  return (
    <Section title={t('verdict.news.title')} icon="warning-outline">
      {news.map((item) => (
        <NewsCard key={item.listing.barcode} {...item} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, borderColor: colors.danger },
});
