import { ActivityIndicator } from 'react-native';
import { colors } from '@/design-system/tokens';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

const LOOKS = {
  action: ['bg-action', 'white'],
  quiet: ['bg-raised-3', 'ink'],
  /** Only for help and deletion. */
  red: ['bg-help', 'white'],
  plain: ['', 'accent'],
} as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  isBusy?: boolean;
}

const Spinner = () => <ActivityIndicator aria-hidden color={colors.white} />;

export function Button({
  label,
  look = 'action',
  icon,
  isBusy,
  disabled,
  className = '',
  ...props
}: ButtonProps) {
  const [fill, tone] = LOOKS[look];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-control px-4 py-2 ${fill} ${className}`}
      {...props}
    >
      {isBusy ? <Spinner /> : icon && <Icon name={icon} tone={tone} />}
      <Text variant="strong" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}

/** A round button. Its `label` is read aloud rather than shown. */
export function IconButton({
  label,
  icon,
  look = 'plain',
  isBusy,
  disabled,
  className = '',
  ...props
}: ButtonProps & { icon: IconName }) {
  const [fill, tone] = LOOKS[look];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      className={`min-h-11 min-w-11 items-center justify-center rounded-full ${fill} ${className}`}
      {...props}
    >
      {isBusy ? <Spinner /> : <Icon name={icon} size={22} tone={look === 'plain' ? 'soft' : tone} />}
    </Touchable>
  );
}
