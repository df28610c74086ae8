/// <reference types="expo/types" />
import 'react-native-svg';

declare module 'react-native-svg' {
  // The per-icon sources of phosphor-react-native pass this prop.
  interface SvgProps {
    className?: string;
  }
}
