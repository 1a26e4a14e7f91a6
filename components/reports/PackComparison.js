import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { PAGE_LIMIT } from '../../domain/limits';
import { PACK_OUTCOMES, REPORT_NOTE_LIMIT, packDecisionFields } from '../../domain/report';
import { useDraftForm } from '../../hooks/useForms';
import { useOpenPackReports } from '../../hooks/usePackReports';
import { useSelection } from '../../hooks/useScreen';
import { useStaffProduct } from '../../hooks/useStaffProduct';
import { t } from '../../i18n';
import { formatDateTime } from '../../utils/dates';
import { space } from '../../utils/theme';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Card from '../Card';
import Checkbox from '../Checkbox';
import ChoiceList from '../ChoiceList';
import EmptyState from '../EmptyState';
import FormField from '../FormField';
import PagedList from '../PagedList';
import PendingWrite from '../PendingWrite';
import PhotoGrid from '../requests/PhotoGrid';
import ProductHeading from '../reviews/ProductHeading';
import Screen from '../Screen';
import Sheet from '../Sheet';
import StaffRecord from '../staff/StaffRecord';
import AccountLink from '../staffUsers/AccountLink';
import Text from '../Text';
import { announceDecision } from './announceDecision';
import { PackFacts } from './PackReportCard';

const answerSchema = z.object(packDecisionFields);

/** For staff: each pack that looks different beside the listing's pictures, with the ways to act on those ticked. */
export default function PackComparison({ productId }) {
  const productQuery = useStaffProduct(productId);
  const { query, reports, pending } = useOpenPackReports(productId);
  const answering = useSelection();
  const product = productQuery.data;
  const title = t('reports.pack.staff.title');

  // Reports that arrive or load later start unticked, so that none is answered unseen.
  const [tickedIds, setTickedIds] = useState(null);
  if (!tickedIds && query.isFetchedAfterMount && query.data) setTickedIds(reports.map(({ id }) => id));
  const ticked = reports.filter(({ id }) => tickedIds?.includes(id)).slice(0, PAGE_LIMIT);
  const tick = (id, isTicked) =>
    setTickedIds([...(tickedIds ?? []).filter((other) => other !== id), ...(isTicked ? [id] : [])]);

  const batches = [...new Set(ticked.map(({ batch }) => batch).filter(Boolean))].join(',');
  const footer = reports.length > 0 && (
    <ButtonRow>
      <Button
        grow
        variant="danger"
        title={t('reports.pack.staff.warn')}
        href={{ pathname: `/staff/products/${productId}/warning`, params: { kind: 'counterfeit', batches } }}
      />
      <Button
        grow
        title={t('reports.pack.staff.decide')}
        disabled={ticked.length === 0}
        onPress={() => answering.open(ticked.map(({ id }) => id))}
      />
    </ButtonRow>
  );
  const header = product && (
    <>
      <Card label={product.name} href={`/staff/products/${productId}`}>
        <ProductHeading opens product={product}>
          {product.warnings.length > 0 && (
            <Text variant="caption" color="danger">
              {t('reports.pack.staff.warnings', { count: product.warnings.length })}
            </Text>
          )}
        </ProductHeading>
      </Card>
      {pending.map((entry) => (
        <PendingWrite key={entry.id} entry={entry} />
      ))}
    </>
  );

  return (
    <StaffRecord query={productQuery} title={title} missingTitle={t('reports.gone')}>
      <Screen title={title} backTo="/staff" layout="list" footer={footer}>
        <PagedList
          query={query}
          items={reports}
          header={header}
          renderItem={(report) => (
            <Comparison
              product={product}
              report={report}
              checked={ticked.includes(report)}
              onChange={(isTicked) => tick(report.id, isTicked)}
            />
          )}
          empty={
            <EmptyState
              icon="checkmark-done-outline"
              title={t('reports.pack.staff.none')}
              action={{ title: t('reports.pack.staff.back'), href: '/staff' }}
            />
          }
        />
        {answering.selected && <AnswerSheet product={product} selection={answering} />}
      </Screen>
    </StaffRecord>
  );
}

function Comparison({ product: { imageUrls }, report, ...checkbox }) {
  return (
    <Card role="article">
      <Checkbox
        label={t('reports.pack.staff.include', { date: formatDateTime(report.createdAt) })}
        {...checkbox}
      />
      <View style={styles.sides}>
        <Side title={t('reports.pack.staff.listing')} urls={imageUrls} isPrivate={false} />
        <Side title={t('reports.pack.staff.theirs')} urls={report.photoUrls} isPrivate />
      </View>
      <PackFacts report={report} />
      <AccountLink userId={report.userId} />
    </Card>
  );
}

function Side({ title, urls, isPrivate }) {
  return (
    <View role="group" aria-label={title} style={styles.side}>
      <Text variant="eyebrow">{title}</Text>
      {urls.length === 0 && <Text variant="caption">{t('reports.pack.staff.noPictures')}</Text>}
      <PhotoGrid urls={urls} columns={urls.length > 1 ? 2 : 1} isPrivate={isPrivate} />
    </View>
  );
}

function AnswerSheet({ product, selection: { selected: reportIds, isOpen, close } }) {
  const form = useDraftForm(answerSchema, {
    name: `packAnswer/${product.id}`,
    start: { outcome: null, note: '' },
    emptiesOnQueue: true,
  });
  const hasWarning = product.warnings.length > 0;
  const options = PACK_OUTCOMES.filter((outcome) => hasWarning || outcome !== 'warned').map((value) => ({
    value,
    label: t(`reports.pack.status.${value}`),
  }));
  const send = form.handleSubmit((answer) => {
    close();
    announceDecision(
      form.queue('pack.decide', { productId: product.id, reportIds, ...answer }),
      t('reports.pack.staff.done'),
    );
  });

  const footer = (
    <ButtonRow>
      <Button grow variant="secondary" title={t('common.cancel')} onPress={close} />
      <Button grow title={t('reports.pack.staff.send')} disabled={!isOpen} onPress={send} />
    </ButtonRow>
  );

  return (
    <Sheet
      visible={isOpen}
      title={t('reports.pack.staff.sheet', { count: reportIds.length })}
      footer={footer}
      onClose={close}
    >
      <Controller
        control={form.control}
        name="outcome"
        render={({ field, fieldState }) => (
          <ChoiceList
            label={t('reports.pack.staff.outcome')}
            options={options}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      {!hasWarning && <Text variant="caption">{t('reports.pack.staff.needsWarning')}</Text>}
      <FormField
        optional
        multiline
        control={form.control}
        name="note"
        label={t('reports.pack.staff.note')}
        limit={REPORT_NOTE_LIMIT}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', gap: space.md },
  side: { flex: 1, gap: space.sm },
});
