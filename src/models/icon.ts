import type Ionicons from '@expo/vector-icons/Ionicons';
import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

export type IoniconName = keyof typeof Ionicons.glyphMap;

/** An Ionicons name, or a MaterialCommunityIcons name for the glyphs that Ionicons lacks. */
export type IconName = IoniconName | { material: keyof typeof MaterialCommunityIcons.glyphMap };
