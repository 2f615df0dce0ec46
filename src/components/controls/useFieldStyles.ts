import { spacing } from '../../constants/metrics';
import { fonts } from '../../constants/typography';
import { createStyles } from '../theme/createStyles';

export const useFieldStyles = createStyles((colors) => ({
  frame: {
    minHeight: 52,
    paddingLeft: 14,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  focused: {
    borderColor: colors.accent,
    boxShadow: `0 0 0 1px ${colors.accent}`,
  },
  invalid: { borderColor: colors.error },
  focusedInvalid: { boxShadow: `0 0 0 1px ${colors.error}` },
  input: {
    flex: 1,
    minWidth: 0,
    paddingLeft: 0,
    paddingRight: spacing.md,
    paddingVertical: 14,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  trailing: { marginRight: 14 },
}));
