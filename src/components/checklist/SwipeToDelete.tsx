import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppIcon } from '@/components/AppIcon';
import { useMotion } from '@/hooks/useMotion';

const ACTIVATION_DISTANCE = 16;
const DELETE_DISTANCE = 120;

type SwipeToDeleteProps = {
  testID: string;
  children: ReactNode;
  onDelete(): void;
};

export function SwipeToDelete({ testID, children, onDelete }: SwipeToDeleteProps): ReactNode {
  const motion = useMotion();

  const offsetX = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  const swipeGesture = Gesture.Pan()
    .withTestId(testID)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate((event) => offsetX.set(Math.min(event.translationX, 0)))
    .onEnd((event, isCompleted) => {
      if (isCompleted && event.translationX <= -DELETE_DISTANCE) scheduleOnRN(onDelete);
      // A deleted row unmounts at once. If the delete fails, the row must be back in view.
      offsetX.set(withTiming(0, motion));
    });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View collapsable={false} style={{ overflow: 'hidden' }}>
        <View className="absolute inset-px items-end justify-center bg-dangerBackground pr-4">
          <AppIcon name="trash-outline" color="danger" />
        </View>
        <Animated.View style={offsetStyle}>
          <View className="bg-background">{children}</View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
