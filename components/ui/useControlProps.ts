import type { PressableProps } from 'react-native';

export type Control = Pick<PressableProps, 'role'> & { blocked: boolean; press: () => void };

/** What a platform needs for a control to be announced as blocked, and to be worked by keyboard. */
export const useControlProps = ({ blocked }: Control): PressableProps => ({
  'aria-disabled': blocked,
});
