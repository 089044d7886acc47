import { useState } from "react";
import { Animated, Pressable } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** A button that springs to 97% and dims while pressed. */
export const Touchable = ({ style, disabled, ...props }) => {
	const isMotionReduced = useReducedMotion();
	const [pressDepth] = useState(() => new Animated.Value(0));

	const animatePress = toValue => {
		if (isMotionReduced) pressDepth.setValue(toValue);
		else
			Animated.spring(pressDepth, {
				toValue,
				speed: 40,
				bounciness: 0,
				useNativeDriver: true,
			}).start();
	};
	const interpolateDepth = outputRange =>
		pressDepth.interpolate({ inputRange: [0, 1], outputRange });

	return (
		<AnimatedPressable
			role="button"
			disabled={disabled}
			onPressIn={() => animatePress(1)}
			onPressOut={() => animatePress(0)}
			style={[
				style,
				{
					opacity: interpolateDepth([1, 0.75]),
					transform: [{ scale: interpolateDepth([1, isMotionReduced ? 1 : 0.97]) }],
				},
			]}
			{...props}
		/>
	);
};
