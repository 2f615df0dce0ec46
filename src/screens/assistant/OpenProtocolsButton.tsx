import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';

export function OpenProtocolsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      isCompact
      icon={BookOpen}
      label={t('assistant.openProtocols')}
      onPress={() =>
        navigation.navigate('Tabs', { screen: 'Protocols' }, { pop: true })
      }
    />
  );
}
