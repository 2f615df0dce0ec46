import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Banner, Button, Sheet } from '../../components';
import {
  MaskedTextPreview,
  type MaskingProps,
} from '../../components/masking/MaskedTextPreview';

/** Lists what is masked in the typed question, and opens a sheet to correct it. */
export function MaskingNote(props: MaskingProps) {
  const { t } = useTranslation();
  const [isReviewing, setIsReviewing] = useState(false);
  const { text, spans } = props;
  const values = new Set(spans.map(({ start, end }) => text.slice(start, end)));
  const closeSheet = () => setIsReviewing(false);
  return (
    <>
      {values.size > 0 && (
        <Banner
          icon={EyeOff}
          title={t('assistant.masking.note')}
          message={[...values].join(', ')}
          onPress={() => {
            Keyboard.dismiss();
            setIsReviewing(true);
          }}
        />
      )}
      {isReviewing && (
        <Sheet
          title={t('assistant.masking.title')}
          subtitle={t('assistant.masking.hint')}
          onClose={closeSheet}>
          <MaskedTextPreview {...props} />
          <Button label={t('common.done')} onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
