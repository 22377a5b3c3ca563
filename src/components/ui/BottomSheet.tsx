import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { overlayColors, spacing } from '@/constants/theme';
import { createStylesHook } from '@/contexts/ThemeContext';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

interface BottomSheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** For a list that scrolls itself; the sheet then takes its full height. */
  hasList?: boolean;
}

/** Open while it is mounted. */
export function BottomSheet({ title, onClose, hasList, children }: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View style={styles.backdrop}>
        <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View style={[styles.sheet, hasList && styles.tallSheet, { paddingBottom: insets.bottom }]}>
          <Row style={styles.header}>
            <Column fill>
              <AppText variant="heading" role="heading">
                {title}
              </AppText>
            </Column>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          {hasList ? (
            children
          ) : (
            <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
          )}
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: overlayColors.scrim },
  sheet: {
    maxHeight: '88%',
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: colors.card,
  },
  tallSheet: { height: '88%' },
  header: { paddingLeft: spacing.lg, padding: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
}));
