import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { themed } from '@/components/ui/appearance';
import { GlyphButton } from '@/components/ui/buttons';
import { Row } from '@/components/ui/layout';
import { space } from '@/constants/tokens';
import type { Diagram } from '@/lib/schemas/content';
import { DIAGRAM_SHAPE, DiagramArt } from './DiagramArt';

const MOST_ZOOM = 4;
const ZOOM_STEP = 1.5;
const PAN_STEP = 80;

const BUTTONS = [
  ['zoom-out', 'Zoom out', 1 / ZOOM_STEP, 0, 0],
  ['zoom-in', 'Zoom in', ZOOM_STEP, 0, 0],
  ['chevron-left', 'Pan left', 1, PAN_STEP, 0],
  ['expand-less', 'Pan up', 1, 0, PAN_STEP],
  ['expand-more', 'Pan down', 1, 0, -PAN_STEP],
  ['chevron-right', 'Pan right', 1, -PAN_STEP, 0],
] as const;

/** Pinch and drag, or the buttons that do the same. */
export function DiagramViewer({ diagram }: { diagram: Diagram }) {
  const styles = useStyles();
  const [stage, setStage] = useState({ width: 0, height: 0 });
  const width = Math.min(stage.width, stage.height * DIAGRAM_SHAPE) - space.page;
  const view = useSharedValue({ zoom: 1, x: 0, y: 0 });

  function move(factor: number, right: number, down: number) {
    'worklet';
    const old = view.get();
    const zoom = clamp(old.zoom * factor, 1, MOST_ZOOM);
    const slackX = Math.max(0, (width * zoom - stage.width) / 2);
    const slackY = Math.max(0, ((width / DIAGRAM_SHAPE) * zoom - stage.height) / 2);
    view.set({
      zoom,
      x: clamp((old.x * zoom) / old.zoom + right, -slackX, slackX),
      y: clamp((old.y * zoom) / old.zoom + down, -slackY, slackY),
    });
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => move(scaleChange, 0, 0)),
    Gesture.Pan().onChange(({ changeX, changeY }) => move(1, changeX, changeY)),
  );
  const placed = useAnimatedStyle(() => {
    const { zoom, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          style={styles.stage}
          onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
        >
          <Animated.View testID="diagram" style={placed}>
            {width > 0 && <DiagramArt diagram={diagram} width={width} />}
          </Animated.View>
        </View>
      </GestureDetector>
      <Row gap="xs" style={styles.controls}>
        {BUTTONS.map(([icon, label, factor, right, down]) => (
          <GlyphButton
            key={icon}
            icon={icon}
            label={label}
            once={false}
            onPress={() => move(factor, right, down)}
          />
        ))}
      </Row>
    </GestureHandlerRootView>
  );
}

const useStyles = themed((palette) => ({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: palette.card,
  },
  controls: { justifyContent: 'center', padding: space.xs },
}));
