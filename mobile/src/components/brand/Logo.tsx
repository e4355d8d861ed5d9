import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { createLogoSvg } from './logoSvg';

const LOGO_SVG = createLogoSvg();

export function Logo({ size }: { size: number | `${number}%` }) {
  return (
    <View aria-hidden style={{ height: size, aspectRatio: 1 }}>
      <SvgXml xml={LOGO_SVG} width="100%" height="100%" />
    </View>
  );
}
