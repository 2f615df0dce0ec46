import { useNavigation } from '@react-navigation/native';
import Maximize from 'lucide-react-native/icons/maximize-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, useWindowDimensions, View } from 'react-native';

import {
  Chip,
  ChipRow,
  createStyles,
  IconButton,
  ScrollBody,
} from '../../../components';
import { GUTTER, spacing } from '../../../constants/metrics';
import type {
  ManualDraft,
  ManualDraftPage,
} from '../../../services/api/generated';
import { PageImageLoader } from '../../shared/PageImageLoader';

const MIN_SIDE_BY_SIDE_WIDTH = 700;

interface Props {
  draft: ManualDraft;
  page: ManualDraftPage;
  onSelectPage: (index: number) => void;
  /** The text of `page`. */
  children: ReactNode;
}

function PageImagePane({ draft, page }: Pick<Props, 'draft' | 'page'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { title, pages } = draft;
  return (
    <PageImageLoader fileId={page.fileId}>
      {(uri) => (
        <>
          <ScrollView>
            <Image
              accessible
              role="img"
              aria-label={t('manuals.viewer.subtitle', {
                page: page.pageNumber,
              })}
              source={{ uri }}
              style={{ width: '100%', aspectRatio: page.width / page.height }}
            />
          </ScrollView>
          <View style={styles.enlargeButton}>
            <IconButton
              icon={Maximize}
              accessibilityLabel={t('manuals.draft.enlarge', {
                page: page.pageNumber,
              })}
              onPress={() =>
                navigation.navigate('OriginalPages', {
                  title,
                  pages,
                  initialIndex: pages.indexOf(page),
                })
              }
            />
          </View>
        </>
      )}
    </PageImageLoader>
  );
}

/** The page's image and its text scroll separately, so any two lines can be compared. */
export function PageComparison({ draft, page, onSelectPage, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSideBySide = useWindowDimensions().width >= MIN_SIDE_BY_SIDE_WIDTH;
  return (
    <>
      {draft.pages.length > 1 && (
        <View style={styles.pages}>
          <ChipRow>
            {draft.pages.map((option, index) => (
              <Chip
                key={option.fileId}
                label={t('manuals.page', { page: option.pageNumber })}
                trailingIcon={
                  option.flags.length > 0 ? TriangleAlert : undefined
                }
                isSelected={option === page}
                onPress={() => onSelectPage(index)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <View
        key={page.fileId}
        style={[styles.textPane, isSideBySide && styles.sideBySide]}>
        <View style={styles.imagePane}>
          <PageImagePane draft={draft} page={page} />
        </View>
        <View style={styles.textPane}>
          <ScrollBody>{children}</ScrollBody>
        </View>
      </View>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  pages: { paddingHorizontal: GUTTER },
  sideBySide: { flexDirection: 'row' },
  textPane: { flex: 1 },
  imagePane: {
    flex: 0.9,
    margin: spacing.sm,
    marginBottom: 0,
    overflow: 'hidden',
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  enlargeButton: {
    position: 'absolute',
    right: spacing.sm,
    top: spacing.sm,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
}));
