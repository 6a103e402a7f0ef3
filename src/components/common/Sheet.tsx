import {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

import { Overlay } from './Overlay';
import { SheetFrame } from './SheetFrame';
import { SheetHeader } from './SheetHeader';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** A modal sheet as tall as its content. It is open for as long as it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Overlay onClose={onClose}>
      <SheetFrame backdropComponent={Backdrop} onClose={onClose}>
        <BottomSheetScrollView
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <SheetHeader title={title} onClose={onClose} />
          {children}
        </BottomSheetScrollView>
      </SheetFrame>
    </Overlay>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

const styles = StyleSheet.create({ content: { gap: spacing.md, paddingHorizontal: spacing.lg } });
