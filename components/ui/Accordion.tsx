import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Glyph } from './Glyph';
import { layout, Row, Stack } from './layout';
import { Panel } from './panels';
import { Tap } from './Tap';
import { Txt } from './Txt';

type Props = {
  title: string;
  caption: string;
  open: boolean;
  onToggle: () => void;
  flagged?: boolean;
  testID?: string;
  children: ReactNode;
};

export function Accordion({ title, caption, open, onToggle, flagged, testID, children }: Props) {
  const turn = useAnimatedStyle(
    () => ({ transform: [{ rotate: withTiming(open ? '180deg' : '0deg', { duration: 160 }) }] }),
    [open],
  );
  return (
    <Stack>
      <Tap testID={testID} aria-expanded={open} onPress={onToggle}>
        <Panel ruled={!flagged} flagged={flagged}>
          <Row>
            <Stack gap="none" style={layout.grow}>
              <Txt kind="heading">{title}</Txt>
              <Txt kind="caption" tone={flagged ? 'error' : 'muted'}>
                {caption}
              </Txt>
            </Stack>
            <Animated.View style={turn}>
              <Glyph name="expand-more" size={26} />
            </Animated.View>
          </Row>
        </Panel>
      </Tap>
      {open && children}
    </Stack>
  );
}
