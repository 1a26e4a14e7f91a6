import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import LessonHeading from '../../components/learn/LessonHeading';
import LessonView from '../../components/learn/LessonView';
import VideoPlayer from '../../components/learn/VideoPlayer';
import { playingTime } from '../../components/learn/wording';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useVideo } from '../../hooks/useLearn';
import { t } from '../../i18n';

export default function VideoScreen() {
  const query = useVideo(useLocalSearchParams().id);
  const [attempt, setAttempt] = useState(0);

  return (
    <Screen title={t('learn.video')} documentTitle={query.data?.title} backTo="/learn">
      <LessonView query={query}>
        {(video) => (
          <>
            <VideoPlayer key={attempt} video={video} onRetry={() => setAttempt(attempt + 1)} />
            <LessonHeading lesson={video} length={playingTime(video.durationSec)} />
            <Text variant="reading">{video.description}</Text>
          </>
        )}
      </LessonView>
    </Screen>
  );
}
