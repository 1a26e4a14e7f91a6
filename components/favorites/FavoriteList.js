import { useState } from 'react';
import { FAVORITE_TYPES } from '../../domain/favorite';
import { useFavoriteList } from '../../hooks/useFavorites';
import { t } from '../../i18n';
import Card from '../Card';
import EmptyState from '../EmptyState';
import PagedList from '../PagedList';
import PendingWrite from '../PendingWrite';
import PillBar from '../PillBar';
import Text from '../Text';
import FavoriteRow from './FavoriteRow';

const BROWSE_AT = { product: '/catalog', article: '/learn' };

export default function FavoriteList() {
  const [targetType, setTargetType] = useState('product');
  const { query, items, stuck } = useFavoriteList(targetType);
  const tabs = FAVORITE_TYPES.map((value) => ({ value, label: t(`favorites.tabs.${value}`) }));

  return (
    <PagedList
      query={query}
      items={items}
      renderItem={(target) => <FavoriteRow targetType={targetType} target={target} />}
      header={
        <>
          <PillBar
            mode="tabs"
            label={t('favorites.title')}
            options={tabs}
            value={targetType}
            onChange={setTargetType}
          />
          {stuck.map((entry) => (
            <Card key={entry.id}>
              <Text variant="strong">{entry.payload.target.name ?? entry.payload.target.title}</Text>
              <PendingWrite entry={entry} />
            </Card>
          ))}
        </>
      }
      empty={
        <EmptyState
          icon="heart-outline"
          title={t('favorites.empty')}
          message={t(`favorites.emptyHints.${targetType}`)}
          action={{ title: t('favorites.browse'), href: BROWSE_AT[targetType] }}
        />
      }
    />
  );
}
