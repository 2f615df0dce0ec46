import { useNavigation, useRoute } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import CircleOff from 'lucide-react-native/icons/circle-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ChoiceCard,
  Header,
  IconButton,
  RootHeader,
  Screen,
  ScrollBody,
  SettingsGroup,
  SettingsRow,
} from '../../components';
import { showSaveError } from '../../hooks/errorMessages';
import { useAccount } from '../../hooks/useAccount';
import { useAgencyChoice } from '../../hooks/useAgencyChoice';
import { useSignOut } from '../../hooks/useSignOut';
import { AgencySearch } from './AgencySearch';
import { CreateAgencySheet } from './CreateAgencySheet';
import { JoinCodeSheet } from './JoinCodeSheet';

export function AgencyChoiceScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFirstChoice = useRoute().name === 'FirstAgencyChoice';
  const { agencyId: currentAgencyId } = useAccount();
  const { chooseAgency, createAgency } = useAgencyChoice();
  const signOut = useSignOut();
  // `null` is "No agency"; `undefined` is no selection.
  const [selectedId, setSelectedId] = useState(
    isFirstChoice ? undefined : currentAgencyId,
  );
  const [openSheet, setOpenSheet] = useState<'join' | 'create' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function finishChoice(hasChanged: boolean): void {
    // After the first choice, the navigator replaces this screen.
    if (hasChanged && !isFirstChoice && navigation.isFocused()) {
      closeSheet();
      navigation.goBack();
    }
  }

  const selection = useMutation({
    mutationFn: chooseAgency,
    onSuccess: finishChoice,
    onError: showSaveError,
  });
  const titles = {
    title: t('account.agency.title'),
    subtitle: t('account.agency.subtitle'),
  };

  return (
    <Screen
      header={
        isFirstChoice ? (
          <RootHeader
            {...titles}
            actions={
              <IconButton
                icon={LogOut}
                tone="secondary"
                accessibilityLabel={t('settings.signOut.title')}
                onPress={signOut}
              />
            }
          />
        ) : (
          <Header {...titles} />
        )
      }
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={
            selectedId === (isFirstChoice ? undefined : currentAgencyId)
          }
          isBusy={selection.isPending}
          onPress={() => selection.mutate({ agencyId: selectedId })}
        />
      }>
      <ScrollBody>
        <AgencySearch
          selectedId={selectedId}
          onSelect={({ id, requiresJoinCode }) =>
            requiresJoinCode && id !== currentAgencyId
              ? setOpenSheet('join')
              : setSelectedId(id)
          }>
          <ChoiceCard
            icon={CircleOff}
            title={t('account.agency.none')}
            description={t('account.agency.noneDescription')}
            isSelected={selectedId === null}
            onSelect={() => setSelectedId(null)}
          />
        </AgencySearch>
        <SettingsGroup title={t('account.agency.other')}>
          <SettingsRow
            icon={KeyRound}
            label={t('account.agency.join')}
            description={t('account.agency.joinDescription')}
            onPress={() => setOpenSheet('join')}
          />
          <SettingsRow
            icon={Plus}
            label={t('account.agency.create')}
            description={t('account.agency.createDescription')}
            onPress={() => setOpenSheet('create')}
          />
        </SettingsGroup>
      </ScrollBody>
      {openSheet === 'join' && (
        <JoinCodeSheet
          onClose={closeSheet}
          onSubmit={(values) => chooseAgency(values).then(finishChoice)}
        />
      )}
      {openSheet === 'create' && (
        <CreateAgencySheet
          onClose={closeSheet}
          onSubmit={(values) => createAgency(values).then(finishChoice)}
        />
      )}
    </Screen>
  );
}
