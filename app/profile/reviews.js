import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import PillBar from '../../components/PillBar';
import HiddenPeople from '../../components/reviews/HiddenPeople';
import MyReviews from '../../components/reviews/MyReviews';
import Screen from '../../components/Screen';
import SignInPrompt from '../../components/SignInPrompt';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';

const LISTS = { mine: MyReviews, people: HiddenPeople };

export default function MyReviewsScreen() {
  const { user } = useSession();
  const params = useLocalSearchParams();
  const [view, setView] = useState(params.view === 'people' ? 'people' : 'mine');
  const List = LISTS[view];
  const views = Object.keys(LISTS).map((value) => ({ value, label: t(`reviews.${value}.title`) }));

  return (
    <Screen title={t('reviews.mine.title')} backTo="/profile" layout={user ? 'list' : 'fixed'}>
      {user ? (
        <List
          header={
            <PillBar mode="tabs" label={t('reviews.title')} options={views} value={view} onChange={setView} />
          }
        />
      ) : (
        <SignInPrompt icon="star-outline" message={t('reviews.mine.signIn')} />
      )}
    </Screen>
  );
}
