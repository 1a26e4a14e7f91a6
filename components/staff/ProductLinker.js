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
import Text from '../Text';

function ProductRow({ product, ...row }) {
  const badge = product.verified ? 'verified' : 'unverified';
  const state = t(`staff.link.${product.withdrawn ? 'withdrawn' : badge}`);
  return (
    <Row
      leading={<Picture thumbnail url={product.imageUrls[0]} size={sizes.touch} radius={radii.sm} />}
      title={product.name}
      subtitle={[product.brand, printedBarcode(product.barcode), state].join(' · ')}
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
            onPress={() => onLink(product)}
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
export default function ProductLinker({ requestId, approval: { holder, target, link } }) {
  if (!target) return <Candidates requestId={requestId} onLink={link} />;
  return (
    <>
      <Text variant="supporting">{t(holder ? 'staff.link.holder' : 'staff.link.chosen')}</Text>
      <RowGroup>
        <ProductRow product={target} href={`/staff/products/${target.id}`} />
      </RowGroup>
      {!holder && (
        <Button compact variant="secondary" title={t('staff.link.undo')} onPress={() => link(null)} />
      )}
    </>
  );
}
