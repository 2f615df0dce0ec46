import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import {
  Header,
  IconButton,
  LoadingState,
  Screen,
  useConfirm,
} from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { type QuestionFields, useChat } from '../../hooks/useChat';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../shared/screenProps';
import { EmptyChat } from './EmptyChat';
import { ExchangeList } from './ExchangeList';
import { InputBar } from './InputBar';

export function AssistantScreen({ route }: ScreenProps<'Assistant'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { agency } = useAccount();
  const { exchanges, isLoaded, askQuestion, retryQuestion, clearChat } =
    useChat();
  const pinnedProtocol = useRecord('protocol', route.params?.pinnedProtocolId);

  function sendQuestion(fields: Omit<QuestionFields, 'pinnedProtocolId'>) {
    // The answer needs the room that the keyboard takes.
    Keyboard.dismiss();
    askQuestion({ ...fields, pinnedProtocolId: pinnedProtocol?.id ?? null });
  }

  async function confirmClearChat() {
    const isConfirmed = await confirm({
      title: t('assistant.clear.title'),
      message: t('assistant.clear.message'),
      confirmLabel: t('assistant.clear.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await clearChat();
    }
  }

  const hasExchanges = exchanges.length > 0;
  return (
    <Screen
      header={
        <Header
          title={t('assistant.title')}
          subtitle={agency?.name}
          actions={
            hasExchanges && (
              <IconButton
                icon={Trash}
                tone="secondary"
                accessibilityLabel={t('assistant.clear.action')}
                onPress={() => void confirmClearChat()}
              />
            )
          }
        />
      }
      footer={
        <InputBar
          pinnedTitle={pinnedProtocol?.title}
          onUnpin={() => navigation.setParams({ pinnedProtocolId: undefined })}
          onSend={sendQuestion}
        />
      }>
      {!isLoaded && <LoadingState />}
      {isLoaded && hasExchanges && (
        <ExchangeList
          exchanges={exchanges}
          onRetry={retryQuestion}
          onAskAgain={askQuestion}
        />
      )}
      {isLoaded && !hasExchanges && (
        <EmptyChat
          pinnedTitle={pinnedProtocol?.title}
          onAsk={(text) => sendQuestion({ text, isMasked: false })}
        />
      )}
    </Screen>
  );
}
