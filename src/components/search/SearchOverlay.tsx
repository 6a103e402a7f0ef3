import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, type Theme } from '@/constants/theme';
import { useSearchText } from '@/hooks/common/useSearchText';
import { useStyles } from '@/hooks/common/useTheme';

import { LinkButton } from '../common/LinkButton';
import { Overlay } from '../common/Overlay';
import { ScrollBody } from '../common/ScrollBody';
import { SearchField } from '../common/SearchField';
import { SearchResultList, type SearchResultHandlers } from './SearchResultList';
import { SuggestedPlaceGrid } from './SuggestedPlaceGrid';

interface SearchOverlayProps extends PropsWithChildren<SearchResultHandlers> {
  onClose: () => void;
}

/**
 * Full-screen search. It owns the text, so typing re-renders nothing behind it.
 * `children` show while the field is empty.
 */
export function SearchOverlay({
  onClose,
  children,
  ...handlers
}: SearchOverlayProps): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { inputText, searchText, setInputText } = useSearchText();
  const includesCases = handlers.onSelectCase !== undefined;

  return (
    <Overlay onClose={onClose}>
      <View style={[styles.screen, { paddingTop: insets.top }]}>
        <View style={styles.header}>
          <View style={styles.field}>
            <SearchField
              autoFocus
              placeholder={includesCases ? 'Place or case' : 'Town or ZIP code'}
              value={inputText}
              onChangeText={setInputText}
            />
          </View>
          <LinkButton label="Cancel" onPress={onClose} />
        </View>
        <ScrollBody keyboardDismissMode="on-drag">
          {searchText === '' ? (
            <>
              {children}
              <SuggestedPlaceGrid onSelect={handlers.onSelectPlace} />
            </>
          ) : (
            <SearchResultList searchText={searchText} {...handlers} />
          )}
        </ScrollBody>
      </View>
    </Overlay>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
    },
    field: { flex: 1 },
  });
