import FavoriteList from '../components/favorites/FavoriteList';
import Screen from '../components/Screen';
import SignInPrompt from '../components/SignInPrompt';
import { useSession } from '../hooks/useSession';
import { t } from '../i18n';

export default function FavoritesScreen() {
  const { user } = useSession();
  return (
    <Screen title={t('favorites.title')} layout={user ? 'list' : 'scroll'}>
      {user ? <FavoriteList /> : <SignInPrompt icon="heart-outline" title={t('favorites.signIn')} />}
    </Screen>
  );
}
