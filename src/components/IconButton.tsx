import type { ReactNode } from 'react';
import { TOUCH_TARGET, corner, paletteStyles } from '@/theme';
import type { Action } from './Button';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const inks = { raised: 'strong', accent: 'accent', plain: 'soft' } as const;

interface IconButtonProps extends Action {
  icon: IconName;
  kind?: keyof typeof inks;
  /** Drawn on the corner. Say it in the label too. */
  count?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  kind = 'raised',
  count = 0,
  ...props
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable style={[styles.button, kind !== 'plain' && styles[kind]]} {...props}>
      <Icon name={icon} size={22} tone={inks[kind]} />
      <CountBadge count={count} style={styles.count} />
    </Touchable>
  );
}

const useStyles = paletteStyles((palette) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
  },
  raised: { backgroundColor: palette.raised },
  accent: { backgroundColor: palette.wash },
  count: { position: 'absolute', top: -2, right: -2 },
}));
