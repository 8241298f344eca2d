import type { TextStyle } from 'react-native';
import { fonts } from './typography';

export const codeInputStyle: TextStyle = {
  minHeight: 64,
  fontFamily: fonts.heavy,
  fontSize: 28,
  letterSpacing: 8,
  textAlign: 'center',
};
