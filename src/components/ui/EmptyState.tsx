import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '@/theme';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces `icon`. */
  illustration?: ReactNode;
}

/** Centres itself in the free space of a `Screen`. `children` are its buttons. */
export function EmptyState(props: PropsWithChildren<EmptyStateProps>) {
  const { title, message, icon, tone, illustration, children } = props;
  return (
    <View style={styles.container}>
      {illustration ?? (icon && <IconBadge icon={icon} tone={tone} size={88} />)}
      <AppText role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

export function ErrorState(props: PropsWithChildren<Pick<EmptyStateProps, 'title' | 'message'>>) {
  return <EmptyState {...props} icon="alert-circle-outline" tone="error" />;
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  title: { marginTop: SPACING.sm },
  actions: { marginTop: SPACING.sm, gap: SPACING.sm, minWidth: 180, maxWidth: '100%' },
});
