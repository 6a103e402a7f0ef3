import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { fonts } from './theme';

export const FONT_ASSETS = {
  [fonts.serif]: require('../../assets/fonts/Fraunces-SemiBold.ttf'),
  [fonts.regular]: require('../../assets/fonts/Inter-Regular.ttf'),
  [fonts.semiBold]: require('../../assets/fonts/Inter-SemiBold.ttf'),
  ...Ionicons.font,
  ...MaterialCommunityIcons.font,
};
