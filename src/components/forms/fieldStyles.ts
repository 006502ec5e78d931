import { createStylesHook, RADIUS, SPACING } from '@/theme';

export const useFieldStyles = createStylesHook(({ colors }) => ({
  field: { gap: SPACING.xs },
  box: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md - 2,
    borderRadius: RADIUS.field,
    borderWidth: 2,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
  content: { flex: 1 },
  label: { marginTop: SPACING.xs + 2 },
  message: { paddingHorizontal: SPACING.md },
}));
