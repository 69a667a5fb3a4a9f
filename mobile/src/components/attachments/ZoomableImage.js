import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { colors } from "../../constants/theme";

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

/** Keeps an image that is enlarged by `scale` over the whole `frame`. */
function clampOffset({ x, y }, frame, scale) {
  "worklet";
  const maxX = (frame.width * (scale - 1)) / 2;
  const maxY = (frame.height * (scale - 1)) / 2;
  return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Pinch or double-tap to zoom, and drag to move. */
export default function ZoomableImage({ source, label }) {
  const frame = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE))),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      const { x, y } = offset.get();
      offset.set(clampOffset({ x: x + changeX, y: y + changeY }, frame.get(), scale.get()));
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE))),
  );

  const transformStyle = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.get(), frame.get(), scale.get());
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={styles.frame}
        onLayout={({ nativeEvent }) => frame.set(nativeEvent.layout)}
      >
        <Animated.View style={[styles.image, transformStyle]}>
          <Image
            source={{ uri: source.uri }}
            accessibilityLabel={label}
            cachePolicy="none"
            contentFit="contain"
            allowDownscaling={false}
            style={styles.image}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden", backgroundColor: colors.text },
  image: { flex: 1 },
});
