import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/metrics';
import { maskText } from '../../domain/masking/placeholders';
import { IconButton } from '../controls/IconButton';
import { Badge } from '../display/Badge';
import { Text } from '../display/Text';
import { Row, Stack } from '../layout/Stack';
import type { MaskingProps } from './MaskedTextPreview';

/** Each placeholder beside the value that it replaces. */
export function MaskedValueList({ text, spans, onSetMasked }: MaskingProps) {
  const { t } = useTranslation();
  const { placeholders } = maskText(text, spans);
  return (
    <Stack gap="none">
      {Object.entries(placeholders).map(([placeholder, value]) => (
        <Row key={placeholder} style={styles.row}>
          <Stack>
            <Badge label={placeholder} />
          </Stack>
          <Stack isFlexible>
            <Text>{value}</Text>
          </Stack>
          <IconButton
            icon={X}
            tone="secondary"
            accessibilityLabel={t('narratives.preview.unmask', { value })}
            onPress={() => onSetMasked(value, false)}
          />
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ row: { marginRight: -spacing.md } });
