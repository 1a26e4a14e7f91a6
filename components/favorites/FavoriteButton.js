import { useFavorite } from '../../hooks/useFavorites';
import { t } from '../../i18n';
import IconButton from '../IconButton';

/** The heart that saves a product or an article. */
export default function FavoriteButton({ targetType, target, ...button }) {
  const { isSaved, toggle } = useFavorite(targetType, target);
  return (
    <IconButton
      icon={isSaved ? 'heart' : 'heart-outline'}
      color={isSaved ? 'accent' : undefined}
      label={t(isSaved ? 'favorites.remove' : 'favorites.save', { name: target.name ?? target.title })}
      onPress={toggle}
      {...button}
    />
  );
}
