import { useNavigation } from '@react-navigation/native';
import BookX from 'lucide-react-native/icons/book-x';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  Header,
  LoadingState,
  Screen,
  ScrollBody,
} from '../../components';
import { useAreProtocolsLoaded, useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../shared/screenProps';
import { ProtocolReader } from './ProtocolReader';

export function ProtocolDetailScreen({ route }: ScreenProps<'ProtocolDetail'>) {
  const { protocolId, sectionAnchor } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const protocol = useRecord('protocol', protocolId);
  const areProtocolsLoaded = useAreProtocolsLoaded();

  if (protocol) {
    return (
      <ProtocolReader
        key={`${protocolId}#${sectionAnchor}`}
        protocol={protocol}
        initialAnchor={sectionAnchor}
      />
    );
  }
  return (
    <Screen header={<Header title={t('protocols.detail.title')} />}>
      <ScrollBody>
        {areProtocolsLoaded ? (
          <EmptyState
            icon={BookX}
            title={t('protocols.detail.missing.title')}
            message={t('protocols.detail.missing.message')}>
            <Button
              label={t('protocols.detail.missing.browse')}
              onPress={() =>
                navigation.navigate(
                  'Tabs',
                  { screen: 'Protocols' },
                  { pop: true },
                )
              }
            />
          </EmptyState>
        ) : (
          <LoadingState />
        )}
      </ScrollBody>
    </Screen>
  );
}
