import { useMyPackReports } from '../../hooks/usePackReports';
import { useSignInGate } from '../../hooks/useSignIn';
import { t } from '../../i18n';
import Button from '../Button';
import PackReportCard from './PackReportCard';

/**
 * Product Detail's "My pack looks different", above the user's latest report and what staff made of it.
 * `batch` is the one that was scanned or typed, if any.
 */
export default function PackCheck({ product, batch }) {
  const gate = useSignInGate();
  const [latest, ...earlier] = useMyPackReports(product.id).rows;
  const href = { pathname: '/packs/new', params: { productId: product.id, ...(batch && { batch }) } };
  return (
    <>
      <Button
        compact
        variant="secondary"
        icon="camera-outline"
        title={t('reports.pack.action')}
        onPress={() => gate({ href })}
      />
      {latest && <PackReportCard isOnProduct {...latest} />}
      {earlier.length > 0 && <Button compact variant="quiet" title={t('reports.pack.all')} href="/packs" />}
    </>
  );
}
