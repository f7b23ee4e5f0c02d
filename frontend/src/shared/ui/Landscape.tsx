import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';
import { SUN_COLOR } from '../theme/tokens';
import { tripColor } from '../theme/tripColor';

// The hills are drawn in a square of 100, and stretch to fit.
const SCENES = {
  hills: {
    sunRadius: 30,
    far: 'M0 74C12 52 24 48 37 62S64 80 77 62S93 43 100 49V100H0Z',
    near: 'M0 91C18 77 33 78 50 85S82 96 100 84V100H0Z',
  },
  valley: {
    sunRadius: 56,
    far: 'M0 53C22 52 34 68 58 71S88 64 100 56V100H0Z',
    near: 'M0 73C20 70 36 74 54 79S86 86 100 84V100H0Z',
  },
};
const SUN_POSITIONS = ['76%', '64%', '82%'];

interface LandscapeProps {
  colorIndex: number;
  scene: keyof typeof SCENES;
  sunless?: boolean;
}

/** Fills its parent with sky, sun and hills in one of the trip colours. */
export const Landscape = memo(function Landscape(props: LandscapeProps): ReactNode {
  const { colorIndex, scene, sunless } = props;
  const { base, glow, farHill, nearHill } = tripColor(colorIndex);
  const { sunRadius, far, near } = SCENES[scene];
  const sunX = SUN_POSITIONS[colorIndex % SUN_POSITIONS.length];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <LinearGradient
        colors={[base, glow]}
        locations={[0.55, 1]}
        start={{ x: 0.39, y: 1 }}
        end={{ x: 0.61, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        {!sunless && <Circle cx={sunX} cy="55%" r={sunRadius} fill={SUN_COLOR} />}
      </Svg>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Path d={far} fill={farHill} />
        <Path d={near} fill={nearHill} />
      </Svg>
    </View>
  );
});
