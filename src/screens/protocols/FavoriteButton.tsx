import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { playSelectionHaptic, Touchable, useTheme } from '../../components';
import { spacing } from '../../constants/metrics';
import { toggleFavorite } from '../../domain/protocols/readingHistory';
import { useReadingHistory } from '../../hooks/useReadingHistory';

export function FavoriteButton({ protocolId }: { protocolId: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { history, updateHistory } = useReadingHistory();
  const isFavorite = history.favoriteIds.includes(protocolId);
  return (
    <Touchable
      accessibilityLabel={t(
        isFavorite
          ? 'protocols.detail.removeFavorite'
          : 'protocols.detail.addFavorite',
      )}
      onPress={() => {
        playSelectionHaptic();
        void updateHistory((current) => toggleFavorite(current, protocolId));
      }}
      style={styles.button}>
      <Star
        size={24}
        color={isFavorite ? colors.accent : colors.text}
        fill={isFavorite ? colors.accent : 'none'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { padding: spacing.md } });
