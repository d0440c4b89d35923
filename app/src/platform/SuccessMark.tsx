import LottieView from 'lottie-react-native';
import {useReducedMotion} from './motion';
import success from '../assets/success.json';

export function SuccessMark({size}: {size: number}) {
  const motion = useReducedMotion() ? {progress: 1} : {autoPlay: true};
  return <LottieView source={success} loop={false} {...motion} style={{width: size, height: size}} />;
}
