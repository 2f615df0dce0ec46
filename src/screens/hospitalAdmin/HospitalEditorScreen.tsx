import Trash from 'lucide-react-native/icons/trash-2';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import {
  Banner,
  Button,
  Header,
  Screen,
  ScrollBody,
  showToast,
  useConfirm,
} from '../../components';
import { showSaveError } from '../../hooks/errorMessages';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useHospitalAdmin } from '../../hooks/useHospitalAdmin';
import { useRecord } from '../../hooks/useRecords';
import type { HospitalRecord } from '../../services/api/generated';
import { AdminOfflineBanner } from '../shared/AdminOfflineBanner';
import { createSubmitHandler } from '../shared/createSubmitHandler';
import type { ScreenProps } from '../shared/screenProps';
import { SubmitButton } from '../shared/SubmitButton';
import { DiversionCard } from './DiversionCard';
import { type HospitalValues, toHospitalFields } from './hospitalForm';
import { HospitalFormFields } from './HospitalFormFields';
import { useHospitalEditor } from './useHospitalEditor';

export function HospitalEditorScreen({ route }: ScreenProps<'HospitalEditor'>) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { createHospital, editHospital, deleteHospital } = useHospitalAdmin();
  const { form, isDirty, hospital, conflictMessage, runWrite } =
    useHospitalEditor(useRecord('hospital', route.params.hospitalId));
  const leave = useDiscardGuard(isDirty);
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);

  useEffect(() => {
    if (conflictMessage) {
      scrollView.current?.scrollTo({ y: 0 });
    }
  }, [conflictMessage]);

  async function save(values: HospitalValues) {
    const fields = toHospitalFields(values);
    const isSaved = await runWrite(() =>
      hospital ? editHospital(hospital, fields) : createHospital(fields),
    );
    if (isSaved) {
      showToast({ tone: 'success', title: t('hospitals.editor.saved') });
      leave();
    }
  }

  async function confirmAndDelete(target: HospitalRecord) {
    const isConfirmed = await confirm({
      title: t('hospitals.editor.deleteTitle', { name: target.name }),
      message: t('hospitals.editor.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await runWrite(() => deleteHospital(target)))) {
      leave();
    }
  }

  const submit = createSubmitHandler(form, save, {
    invalid_position: ['coordinates', t('hospitals.editor.invalidPosition')],
  });
  return (
    <Screen
      header={
        <Header
          title={t(`hospitals.editor.${hospital ? 'editTitle' : 'newTitle'}`)}
          subtitle={t('hospitals.editor.subtitle')}
        />
      }
      footer={
        <SubmitButton form={form} label={t('common.save')} onPress={submit} />
      }>
      <ScrollBody ref={scrollView}>
        <AdminOfflineBanner />
        {!!conflictMessage && (
          <Banner
            tone="warning"
            title={t('hospitals.editor.conflict.title')}
            message={conflictMessage}
          />
        )}
        {hospital && <DiversionCard hospital={hospital} runWrite={runWrite} />}
        <HospitalFormFields form={form} />
        {hospital && (
          <Button
            variant="destructive"
            icon={Trash}
            label={t('hospitals.editor.delete')}
            onPress={() => confirmAndDelete(hospital).catch(showSaveError)}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
