import LottieView from 'lottie-react-native';
import {StyleSheet} from 'react-native';
import {useReducedMotion} from './motion';
import success from '../assets/success.json';

export function SuccessMark() {
  const motion = useReducedMotion() ? {progress: 1} : {autoPlay: true};
  return <LottieView source={success} loop={false} {...motion} style={styles.mark} />;
}

const styles = StyleSheet.create({
  mark: {width: 120, height: 120},
});
