import { t } from '../i18n';
import Notice from './Notice';

/** Says that a `useDraftForm` opened with what was typed earlier, and offers to start again. */
export default function DraftNotice({ form: { draft }, onDiscard = draft.discard }) {
  if (!draft.isRestored) return null;
  return (
    <Notice
      icon="document-text-outline"
      message={t('common.draft.kept')}
      action={{ title: t('common.draft.startOver'), onPress: onDiscard }}
    />
  );
}
