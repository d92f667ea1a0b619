import { Image } from 'react-native';
import logo from '../../assets/logo.png';

export function Logo({ size = 72 }: { size?: number }) {
  return <Image source={logo} aria-label="Meguri" style={{ width: size, height: size }} />;
}
