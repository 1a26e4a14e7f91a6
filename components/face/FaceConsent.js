import { useCameraPermissions } from 'expo-camera';
import { useOnline } from '../../hooks/useApi';
import { t } from '../../i18n';
import Button from '../Button';
import CameraOffNotice from '../CameraOffNotice';
import MedicalDisclaimer from '../MedicalDisclaimer';
import PageTitle from '../PageTitle';
import Row from '../Row';
import RowGroup from '../RowGroup';
import Screen from '../Screen';
import ConnectionNotice from './ConnectionNotice';

const PROMISES = {
  device: 'phone-portrait-outline',
  deleted: 'trash-outline',
  choice: 'checkmark-circle-outline',
};

/** Says what happens to the photo. The camera is asked for only after the user agrees. */
export default function FaceConsent({ onAgreed }) {
  const isOnline = useOnline();
  const [permission, requestPermission] = useCameraPermissions({ get: false });

  async function agree() {
    if ((await requestPermission()).granted) onAgreed();
  }

  return (
    <Screen
      title={t('face.title')}
      backTo="/skin"
      footer={
        <Button icon="camera-outline" title={t('face.consent.agree')} disabled={!isOnline} onPress={agree} />
      }
    >
      {!isOnline && <ConnectionNotice />}
      {permission?.granted === false && <CameraOffNotice />}
      <PageTitle title={t('face.consent.title')} subtitle={t('face.consent.message')} />
      <RowGroup>
        {Object.entries(PROMISES).map(([name, icon]) => (
          <Row
            key={name}
            icon={icon}
            title={t(`face.consent.${name}.title`)}
            subtitle={t(`face.consent.${name}.hint`)}
          />
        ))}
      </RowGroup>
      <MedicalDisclaimer />
    </Screen>
  );
}
