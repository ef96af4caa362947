import { useCallback } from 'react';
import type { Control } from './useControlProps';

export function useControlProps({ role, blocked, press }: Control) {
  return {
    // As a prop, react-native-web would really disable the button, and a tap could explain nothing.
    ref: useCallback(
      (node: HTMLElement | null) => {
        if (blocked) node?.setAttribute('aria-disabled', 'true');
        else node?.removeAttribute('aria-disabled');
      },
      [blocked],
    ),
    // react-native-web presses only buttons on Space.
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ' || role === 'button') return;
      event.preventDefault();
      press();
    },
  };
}
