import { StyleSheet, Switch } from 'react-native';
import { useMailSettings } from '../../hooks/useMail';
import { queueWrite } from '../../hooks/useOutbox';
import { t } from '../../i18n';
import { toastError } from '../../stores/toast';
import { haptics } from '../../utils/haptics';
import { colors } from '../../utils/theme';
import PendingWrite from '../PendingWrite';
import Row from '../Row';
import RowGroup from '../RowGroup';

function setMail(isOn) {
  haptics.tick();
  queueWrite('mail.set', { isOn }).catch(toastError);
}

/** Profile's switch for news by email. Nothing for a guest, or for an account that cannot be mailed. */
export default function MailSwitch() {
  const { address, isOn, stuck } = useMailSettings();
  if (!address) return null;

  const control = (
    <Switch
      // Unlike a View, a native Switch ignores `aria-label`.
      accessibilityLabel={t('requests.mail.title')}
      value={isOn}
      onValueChange={setMail}
      trackColor={{ true: colors.primary, false: colors.chevron }}
      ios_backgroundColor={colors.chevron}
      thumbColor={colors.card}
      // The web's name for the thumb's colour while the switch is on.
      activeThumbColor={colors.card}
      hitSlop={12}
      style={styles.control}
    />
  );
  return (
    <>
      <RowGroup>
        <Row
          icon="mail-outline"
          title={t('requests.mail.title')}
          subtitle={t('requests.mail.hint', { address })}
          trailing={control}
        />
      </RowGroup>
      <PendingWrite entry={stuck} />
    </>
  );
}

const styles = StyleSheet.create({
  control: { alignSelf: 'center' },
});
