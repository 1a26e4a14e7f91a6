import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { formatDate } from '../../utils/dates';
import { colors, radii, space } from '../../utils/theme';
import Card from '../Card';
import IconWell from '../IconWell';
import Picture from '../Picture';
import StatusCapsule from '../StatusCapsule';
import Text from '../Text';
import { lessonEyebrow, playingTime } from './wording';

/** An article or a video in a list. `compact` is the form for Home's rail. */
export default function LessonCard({ lesson, compact = false, style }) {
  const isVideo = 'streamUrl' in lesson;
  const length = isVideo
    ? playingTime(lesson.durationSec)
    : t('learn.readTime', { count: lesson.readMinutes });

  return (
    <Card
      padded={false}
      href={`/${isVideo ? 'video' : 'article'}/${lesson.id}`}
      label={`${lesson.title}, ${length}`}
      style={style}
    >
      <View style={styles.cover}>
        <Picture
          url={lesson.coverUrl}
          thumbnail={compact}
          fallback={isVideo ? <View /> : undefined}
          style={styles.picture}
        />
        {isVideo && (
          <LinearGradient colors={[colors.transparent, colors.scrim]} style={styles.shade}>
            <Text variant="badge" color="onDark" style={styles.length}>
              {length}
            </Text>
          </LinearGradient>
        )}
        {isVideo && <IconWell icon="play" size={52} round tone="ink" style={styles.play} />}
        {lesson.matchCount > 0 && (
          <StatusCapsule plain tone="ink" label={t('learn.forYou')} style={styles.match} />
        )}
      </View>
      <View style={styles.words}>
        <Text variant="eyebrow" numberOfLines={1}>
          {lessonEyebrow(lesson)}
        </Text>
        <Text variant="serifHeading" numberOfLines={compact ? 2 : undefined}>
          {lesson.title}
        </Text>
        {!compact && (
          <Text variant="note" numberOfLines={2}>
            {lesson.excerpt ?? lesson.description}
          </Text>
        )}
        <Text variant="caption">
          {[!compact && formatDate(lesson.publishedAt), !isVideo && length].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center' },
  picture: { width: '100%', aspectRatio: 1.9 },
  shade: { position: 'absolute', inset: 0, top: '60%', alignItems: 'flex-end', justifyContent: 'flex-end' },
  length: {
    margin: space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radii.xs,
    backgroundColor: colors.ink,
  },
  play: { position: 'absolute' },
  match: { position: 'absolute', top: space.md, left: space.md },
  words: { padding: space.lg, gap: space.xs },
});
