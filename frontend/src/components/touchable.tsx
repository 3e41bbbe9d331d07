import { Pressable, type PressableProps } from 'react-native';

export interface TouchableProps extends PressableProps {
  onPress?: () => void;
}

/** Anything that can be tapped. It shows that it was pressed, or that it cannot be. */
export function Touchable({ className = '', role = 'button', ...props }: TouchableProps) {
  // In a browser only buttons answer the space bar by themselves. Checkboxes, radios and tabs must too.
  const keyboard = role !== 'button' && {
    onKeyDown(event: { key: string; preventDefault(): void }) {
      if (event.key !== ' ' || props.disabled) return;
      event.preventDefault();
      props.onPress?.();
    },
  };
  return (
    <Pressable
      role={role}
      className={`active:opacity-70 ${props.disabled ? 'opacity-50' : ''} ${className}`}
      {...keyboard}
      {...props}
    />
  );
}
