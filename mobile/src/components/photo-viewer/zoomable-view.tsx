import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampOffset, getZoomedOffset, MAX_SCALE, MIN_SCALE } from './zoom-geometry';

const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableViewProps {
  width: number;
  height: number;
  /** Enables panning. While false, horizontal drags reach the enclosing pager. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  children: ReactNode;
}

export function ZoomableView({
  width,
  height,
  isZoomed,
  onZoomChange,
  children,
}: ZoomableViewProps): ReactElement {
  const scale = useSharedValue(MIN_SCALE);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function getZoomTarget(requestedScale: number, focalX: number, focalY: number) {
    'worklet';
    const targetScale = clamp(requestedScale, MIN_SCALE, MAX_SCALE);
    const scaleFactor = targetScale / scale.get();
    const x = getZoomedOffset(offsetX.get(), focalX - width / 2, scaleFactor);
    const y = getZoomedOffset(offsetY.get(), focalY - height / 2, scaleFactor);
    return {
      scale: targetScale,
      x: clampOffset(x, targetScale, width),
      y: clampOffset(y, targetScale, height),
    };
  }

  const pinch = Gesture.Pinch()
    .onChange((event) => {
      const target = getZoomTarget(scale.get() * event.scaleChange, event.focalX, event.focalY);
      scale.set(target.scale);
      offsetX.set(target.x);
      offsetY.set(target.y);
    })
    .onEnd(() => {
      scheduleOnRN(onZoomChange, scale.get() > MIN_SCALE);
    });

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange((event) => {
      offsetX.set(clampOffset(offsetX.get() + event.changeX, scale.get(), width));
      offsetY.set(clampOffset(offsetY.get() + event.changeY, scale.get(), height));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart((event) => {
      const target = getZoomTarget(isZoomed ? MIN_SCALE : DOUBLE_TAP_SCALE, event.x, event.y);
      scale.set(withTiming(target.scale));
      offsetX.set(withTiming(target.x));
      offsetY.set(withTiming(target.y));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)} touchAction="pan-x">
      <View collapsable={false} style={[styles.viewport, { width, height }]}>
        <Animated.View style={[styles.content, transformStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  content: { flex: 1 },
});
