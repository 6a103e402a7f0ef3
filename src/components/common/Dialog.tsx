import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Dialog as PaperDialog } from 'react-native-paper';

import { radii, spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/hooks/common/useTheme';

import { Button, type ButtonProps } from './Button';
import { ModalPortal } from './ModalPortal';
import { Text } from './Text';

interface DialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  confirmButton: ButtonProps;
  cancelLabel?: string;
  onCancel: () => void;
}

/** Asks the user to confirm an action. It is open for as long as it is mounted. */
export function Dialog({
  title,
  message,
  confirmButton,
  cancelLabel = 'Cancel',
  onCancel,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <ModalPortal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View style={styles.visibleArea}>
          <PaperDialog visible onDismiss={onCancel} style={styles.dialog}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {message !== undefined && <Text color="textSecondary">{message}</Text>}
              {children}
              <View style={styles.buttons}>
                <Button {...confirmButton} />
                <Button variant="plain" label={cancelLabel} onPress={onCancel} />
              </View>
            </ScrollView>
          </PaperDialog>
        </View>
      </KeyboardAvoidingView>
    </ModalPortal>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    visibleArea: { flex: 1 },
    dialog: {
      maxHeight: '96%',
      marginHorizontal: spacing.lg,
      borderRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
    content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
    buttons: { gap: spacing.xs, marginTop: spacing.sm },
  });
