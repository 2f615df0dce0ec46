import { View } from 'react-native';

import { createStyles, Text } from '../../components';

interface Props {
  rank: number;
  isOnDiversion: boolean;
  isSelected: boolean;
}

/** The number that a hospital has both on the map and in the list. */
export function RankDisc({ rank, isOnDiversion, isSelected }: Props) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.disc,
        isOnDiversion && styles.diversion,
        isSelected && styles.selected,
      ]}>
      <Text
        variant="label"
        tone={isOnDiversion ? 'warning' : 'onAccent'}
        allowFontScaling={false}
        isNumeric>
        {rank}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  disc: {
    width: 30,
    height: 30,
    borderRadius: 15,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.accentFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  diversion: {
    borderColor: colors.warning,
    backgroundColor: colors.tints.warning,
  },
  selected: { borderWidth: 3, borderColor: colors.text },
}));
