import Delete from 'lucide-react-native/icons/delete';
import { useTranslation } from 'react-i18next';

import {
  createStyles,
  Icon,
  playSelectionHaptic,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../../components';
import { GLOVED_TOUCH_TARGET } from '../../../constants/metrics';

const DELETE_KEY = 'delete';
const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', DELETE_KEY],
];
const MAX_KEY_HEIGHT = 92;

interface Props {
  value: string;
  onChange: (value: string) => void;
}

/** A second decimal point is typed, not dropped: dropping it would turn 1.2.5 into 1.25. */
export function Keypad({ value, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const labels: Record<string, string> = {
    '.': t('dosing.weight.decimalPoint'),
    [DELETE_KEY]: t('dosing.weight.deleteDigit'),
  };

  function handlePress(key: string) {
    playSelectionHaptic();
    onChange(key === DELETE_KEY ? value.slice(0, -1) : value + key);
  }

  return (
    <Stack gap="none" style={styles.keypad}>
      {KEY_ROWS.map((keys) => (
        <Row key={keys.join()} gap="none" style={styles.row}>
          {keys.map((key) => (
            <Touchable
              key={key}
              accessibilityLabel={labels[key] ?? key}
              onPress={() => handlePress(key)}
              style={styles.touchTarget}>
              <Stack style={styles.key}>
                {key === DELETE_KEY ? (
                  <Icon icon={Delete} size={28} tone="text" />
                ) : (
                  <Text
                    variant="display"
                    maxFontSizeMultiplier={1.2}
                    style={styles.digit}>
                    {key}
                  </Text>
                )}
              </Stack>
            </Touchable>
          ))}
        </Row>
      ))}
    </Stack>
  );
}

// The spacing between keys belongs to their touch targets, so no tap falls between two.
const KEY_MARGIN = 3;

const useStyles = createStyles((colors) => ({
  keypad: {
    flexGrow: 4,
    maxHeight: KEY_ROWS.length * MAX_KEY_HEIGHT,
    margin: -KEY_MARGIN,
  },
  row: { flexGrow: 1, minHeight: GLOVED_TOUCH_TARGET, alignItems: 'stretch' },
  touchTarget: { flex: 1, padding: KEY_MARGIN },
  key: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  digit: { fontSize: 28 },
}));
