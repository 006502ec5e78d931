import { View, type ViewProps } from 'react-native';

import { createStylesHook, RADIUS, SPACING } from '@/theme';

import { Touchable, type TouchableProps } from './Touchable';

interface CardProps extends ViewProps {
  /** Removes the side padding, for rows that bring their own. */
  holdsRows?: boolean;
}

export function Card({ holdsRows = false, style, ...rest }: CardProps) {
  const styles = useStyles();
  return <View {...rest} style={[styles.card, holdsRows ? styles.rows : styles.padded, style]} />;
}

export function TouchableCard({ style, ...rest }: TouchableProps) {
  const styles = useStyles();
  return <Touchable {...rest} style={[styles.card, styles.padded, style]} />;
}

/** The tonal card of a screen's one main figure. Its text uses the `onHero` colours. */
export function HeroCard({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[useStyles().hero, style]} />;
}

interface CardSegmentProps extends ViewProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's part of a card, for a virtualised list whose rows read as a single card. */
export function CardSegment({ isFirst, isLast, style, ...rest }: CardSegmentProps) {
  const styles = useStyles();
  return (
    <View
      {...rest}
      style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment, style]}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => {
  const surface = { backgroundColor: colors.card, borderColor: colors.outlineVariant };
  return {
    card: { ...surface, borderWidth: 1, borderRadius: RADIUS.card },
    padded: { padding: SPACING.lg, gap: SPACING.md },
    rows: { paddingVertical: SPACING.xs, overflow: 'hidden' },
    hero: {
      backgroundColor: colors.hero,
      borderRadius: RADIUS.hero,
      padding: SPACING.lg + SPACING.xs,
      gap: SPACING.md,
    },
    segment: {
      ...surface,
      borderLeftWidth: 1,
      borderRightWidth: 1,
      overflow: 'hidden',
      // Overlaps the next segment, since a fractional row offset would show the background.
      paddingBottom: 1,
      marginBottom: -1,
    },
    firstSegment: {
      borderTopWidth: 1,
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
      paddingTop: SPACING.xs,
    },
    lastSegment: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: RADIUS.card,
      borderBottomRightRadius: RADIUS.card,
      paddingBottom: SPACING.xs,
      marginBottom: 0,
    },
  };
});
