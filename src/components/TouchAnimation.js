import {memo, useEffect, useState} from 'react';
import {
  AccessibilityInfo,
  Animated,
  Easing,
  StyleSheet,
  View,
} from 'react-native';
import {useTheme} from 'react-native-paper';
import Svg, {Path, Rect} from 'react-native-svg';

const WIDTH = 264;
const HEIGHT = 132;
const REACH = 26;
const HALF_WAY = 46;

// "180" in seven segments.
const DIGITS =
  'M42 38v10m0 4v10 M53 36h10m2 2v10m0 4v10m-2 2h-10m-2-2v-10m0-4v-10m2 12h10 M76 36h10m2 2v10m0 4v10m-2 2h-10m-2-2v-10m0-4v-10';
const KEYS = 'M28 96h1 M49 96h1 M70 96h1 M91 96h1';
const PHONE_SLOTS = 'M213 13h20 M211 119h24';
const WAVES =
  'M124 54a17 17 0 0 1 0 24 M134 44a31 31 0 0 1 0 44 M144 34a45 45 0 0 1 0 64';

/** Swings from 0 to 1 and back, unless the user has asked for less motion. */
function useSwing(isMoving, duration) {
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (!isMoving) {
      return undefined;
    }
    let isStopped = false;
    const loop = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration,
        easing: Easing.inOut(Easing.quad),
        useNativeDriver: true,
      }),
    );
    AccessibilityInfo.isReduceMotionEnabled().then(isReduced => {
      if (!isReduced && !isStopped) {
        loop.start();
      }
    });
    return () => {
      isStopped = true;
      loop.stop();
      phase.setValue(0);
    };
  }, [phase, isMoving, duration]);

  return (from, to) =>
    phase.interpolate({inputRange: [0, 0.5, 1], outputRange: [from, to, from]});
}

function Layer({style, children}) {
  return (
    <Animated.View style={[StyleSheet.absoluteFill, style]}>
      <Svg width={WIDTH} height={HEIGHT}>
        {children}
      </Svg>
    </Animated.View>
  );
}

function Stroke({d, color, width}) {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
    />
  );
}

/**
 * A phone and an instrument. `state` is 'still', 'waiting' (the phone keeps
 * moving in) or 'contact' (it rests on the instrument, and its screen pulses).
 */
function TouchAnimation({state}) {
  const {colors} = useTheme();
  const inContact = state === 'contact';
  const swing = useSwing(state !== 'still', inContact ? 600 : 2400);
  const slide = translateX => ({transform: [{translateX}]});

  return (
    <View aria-hidden style={styles.picture}>
      <Layer style={slide(inContact ? HALF_WAY : 0)}>
        <Rect
          x={8}
          y={14}
          width={104}
          height={104}
          rx={7}
          fill={colors.bezel}
          stroke={colors.outline}
        />
        <Rect x={18} y={25} width={84} height={50} fill={colors.readout} />
        <Stroke d={DIGITS} color={colors.glow} width={3.5} />
        <Stroke d={KEYS} color={colors.outline} width={13} />
      </Layer>
      <Layer
        style={slide(
          inContact ? swing(-HALF_WAY, -HALF_WAY) : swing(0, -REACH),
        )}>
        <Rect
          x={190}
          y={4}
          width={66}
          height={124}
          rx={11}
          fill={colors.surface}
          stroke={colors.onSurface}
          strokeWidth={4}
        />
        <Stroke d={PHONE_SLOTS} color={colors.onSurface} width={3} />
      </Layer>
      <Layer style={[slide(inContact ? 37 : 0), {opacity: swing(0.5, 1)}]}>
        <Stroke d={WAVES} color={colors.warning} width={4} />
      </Layer>
    </View>
  );
}

export default memo(TouchAnimation);

const styles = StyleSheet.create({
  picture: {
    width: WIDTH,
    height: HEIGHT,
    alignSelf: 'center',
    overflow: 'hidden',
  },
});
