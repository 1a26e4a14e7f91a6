import { StyleSheet, View } from 'react-native';
import { useReportSheet } from '../../hooks/useReports';
import { t } from '../../i18n';
import { space } from '../../utils/theme';
import Button from '../Button';
import PendingReport from './PendingReport';
import ReportSheet from './ReportSheet';

/** Reports a product or a seller. */
export default function ReportButton({ targetType, targetId }) {
  const sheet = useReportSheet(targetType);
  return (
    <View style={styles.report}>
      <PendingReport targetId={targetId} />
      <Button
        compact
        variant="quiet"
        icon="flag-outline"
        title={t('reports.action')}
        label={t(`reports.title.${targetType}`)}
        onPress={() => sheet.open(targetId)}
      />
      <ReportSheet sheet={sheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  report: { gap: space.sm },
});
