import 'react-native-svg';

// Phosphor's icons are compiled from source, and pass a prop that only the web build reads.
declare module 'react-native-svg' {
  interface SvgProps {
    className?: string;
  }
}
