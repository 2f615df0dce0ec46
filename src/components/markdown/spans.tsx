import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import { fonts } from '../../constants/typography';
import { createStyles } from '../theme/createStyles';

interface SpanProps {
  kind: keyof ReturnType<typeof useStyles>;
  onPress?: () => void;
  children: ReactNode;
}

/** Inherits its size from the enclosing text, unlike the design system's Text. */
export function Span({ kind, onPress, children }: SpanProps) {
  const styles = useStyles();
  return (
    <Text role={onPress && 'link'} onPress={onPress} style={styles[kind]}>
      {children}
    </Text>
  );
}

/** Stands for an image. Loading it would need a connection and reveal the reader to its host. */
export function ImageNotice({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Span kind="emphasis">
      {t('protocols.markdown.image')} {children}
    </Span>
  );
}

const useStyles = createStyles((colors) => ({
  strong: { fontFamily: fonts.bold },
  emphasis: { fontStyle: 'italic' },
  code: { backgroundColor: colors.inset },
  link: { color: colors.accent, textDecorationLine: 'underline' },
}));
