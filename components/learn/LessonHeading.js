import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../utils/dates';
import { space } from '../../utils/theme';
import Text from '../Text';
import { lessonEyebrow } from './wording';

export default function LessonHeading({ lesson, length }) {
  return (
    <View style={styles.heading}>
      <Text variant="eyebrow">{lessonEyebrow(lesson)}</Text>
      <Text variant="serifTitle" heading={2}>
        {lesson.title}
      </Text>
      <Text variant="caption">{`${formatDate(lesson.publishedAt)} · ${length}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.xs },
});
