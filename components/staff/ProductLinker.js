import { useState } from 'react';
import { printedBarcode } from '../../domain/barcode';
import { useLinkCandidates } from '../../hooks/useStaffRequests';
import { t } from '../../i18n';
import { radii, sizes } from '../../utils/theme';
import Button from '../Button';
import Picture from '../Picture';
import QueryView from '../QueryView';
import Row from '../Row';
import RowGroup from '../RowGroup';
import SearchField from '../SearchField';
import Skeleton from '../Skeleton';
import Text from '../Text';
import ProductAlerts from './ProductAlerts';

function standingOf({ withdrawn, verified, badgeWithdrawnAt }) {
  if (withdrawn) return 'withdrawn';
  if (verified) return 'verified';
  return badgeWithdrawnAt ? 'badgeWithdrawn' : 'unverified';
}

function ProductRow({ product, ...row }) {
  const facts = [
    product.brand,
    printedBarcode(product.barcode),
    t(`staff.link.${standingOf(product)}`),
    product.warnings.length > 0 && t('staff.link.warned'),
  ];
  return (
    <Row
      leading={<Picture thumbnail url={product.imageUrls[0]} size={sizes.touch} radius={radii.sm} />}
      title={product.name}
      subtitle={facts.filter(Boolean).join(' · ')}
      {...row}
    />
  );
}

function Candidates({ requestId, onLink }) {
  const [search, setSearch] = useState('');
  const candidates = useLinkCandidates(requestId, search);

  function renderResults({ items }) {
    if (items.length === 0) return search ? <Text variant="caption">{t('staff.link.noResults')}</Text> : null;
    return (
      <RowGroup title={search ? undefined : t('staff.link.matches')}>
        {items.map((product) => (
          <ProductRow
            key={product.id}
            product={product}
            label={t('staff.link.choose', product)}
            onPress={() => onLink(product.id)}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <>
      <Text variant="supporting">{t('staff.link.creates')}</Text>
      <SearchField label={t('staff.link.search')} value={search} onSearch={setSearch} />
      <QueryView compact query={candidates} skeleton={null}>
        {renderResults}
      </QueryView>
    </>
  );
}

/** Says which product an approval will verify, and lets the moderator choose one while the barcode is free. */
export default function ProductLinker({ requestId, approval: { form, holder, linkedId, linked } }) {
  const link = (id) => form.setValue('linkedId', id);
  const targetRow = (product) => (
    <RowGroup>
      <ProductRow product={product} href={`/staff/products/${product.id}`} />
    </RowGroup>
  );

  if (holder) {
    return (
      <>
        <Text variant="supporting">{t('staff.link.holder')}</Text>
        {targetRow(holder)}
      </>
    );
  }
  if (!linkedId) return <Candidates requestId={requestId} onLink={link} />;
  return (
    <>
      <Text variant="supporting">{t('staff.link.chosen')}</Text>
      <QueryView compact query={linked} skeleton={<Skeleton height={sizes.control} />}>
        {targetRow}
      </QueryView>
      {linked.data && <ProductAlerts product={linked.data} />}
      <Button compact variant="secondary" title={t('staff.link.undo')} onPress={() => link(null)} />
    </>
  );
}
