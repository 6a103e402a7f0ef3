import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Searchbar, type SearchbarProps } from 'react-native-paper';

import { SEARCH_MAX_LENGTH } from '@/constants/limits';
import { fonts, radii, type Theme } from '@/constants/theme';
import { useStyles, useTheme } from '@/hooks/common/useTheme';

import { Icon } from './Icon';

interface SearchFieldProps extends Pick<
  SearchbarProps,
  'value' | 'onChangeText' | 'onSubmitEditing' | 'autoFocus' | 'loading'
> {
  /** Also the field's accessibility label. */
  placeholder: string;
}

export function SearchField({ placeholder, ...props }: SearchFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <Searchbar
      aria-label={placeholder}
      placeholder={placeholder}
      placeholderTextColor={colors.textSecondary}
      icon={() => <Icon name="search" size={20} color="textSecondary" />}
      clearIcon={() =>
        props.value !== '' && <Icon name="close-circle" size={20} color="textSecondary" />
      }
      clearAccessibilityLabel="Clear search"
      maxLength={SEARCH_MAX_LENGTH}
      maxFontSizeMultiplier={1.3}
      autoCorrect={false}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={styles.bar}
      inputStyle={styles.input}
      {...props}
    />
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: { borderRadius: radii.panel, backgroundColor: colors.surface },
    input: { minHeight: 48, paddingLeft: 0, fontFamily: fonts.regular, color: colors.text },
  });
