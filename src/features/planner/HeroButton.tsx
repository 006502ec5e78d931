import { Button, type PressHandler } from '@/components/ui';
import { createStylesHook } from '@/theme';

/** A filled button on the hero colour, which is dark in both themes. */
export function HeroButton(props: { label: string; onPress: PressHandler }) {
  return <Button {...props} color="hero" style={useStyles().button} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  button: { backgroundColor: colors.onHero },
}));
