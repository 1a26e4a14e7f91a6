import { SKIN_TYPES, TAGS } from '../../domain/tags';
import { t } from '../../i18n';

const tagName = (tag) =>
  t(SKIN_TYPES.includes(tag) ? `skin.headlines.${tag}` : `skin.concerns.options.${tag}`);

export function lessonEyebrow({ sample, tags, streamUrl }) {
  // A newer server may know more tags than this app has names for.
  const tag = tags.findLast((name) => TAGS.includes(name));
  const topic = tag ? tagName(tag) : t(streamUrl ? 'learn.video' : 'learn.article');
  return sample ? `${t('learn.sample')} · ${topic}` : topic;
}

export const playingTime = (seconds) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
