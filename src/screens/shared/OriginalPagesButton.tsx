import { useNavigation } from '@react-navigation/native';
import FileImage from 'lucide-react-native/icons/file-image';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import type { OriginalPage } from '../../services/api/generated';

interface Props {
  protocol: { title: string; originalPages: OriginalPage[] };
}

/** Renders nothing for a protocol that was not imported from a manual. */
export function OriginalPagesButton({
  protocol: { title, originalPages },
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return originalPages.length === 0 ? null : (
    <Button
      isCompact
      variant="tinted"
      icon={FileImage}
      label={t('protocols.originalPages')}
      onPress={() =>
        navigation.navigate('OriginalPages', { title, pages: originalPages })
      }
    />
  );
}
