import { useTranslation } from "react-i18next";
import { Modal, Pressable, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, radii, spacing } from "../../constants/theme";

import IconButton from "./IconButton";
import Row from "./Row";
import Typography from "./Typography";

/**
 * A bottom sheet. iOS presents one at a time, so a sheet must close before another sheet or a system
 * picker opens; showMenu and requestConfirmation resolve only after theirs has closed.
 */
export default function Sheet({ isVisible, title, isFullHeight, onClose, onDismiss, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={isVisible}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[!isFullHeight && styles.expanded, { minHeight: insets.top + spacing.xxl }]}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            isFullHeight && styles.expanded,
            { paddingBottom: insets.bottom + spacing.gutter },
          ]}
        >
          <Row>
            <Typography role="heading" variant="section" style={styles.expanded}>
              {title}
            </Typography>
            <IconButton icon="close" label={t("common:close")} onPress={onClose} />
          </Row>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, backgroundColor: colors.scrim },
  expanded: { flex: 1 },
  sheet: {
    flexShrink: 1,
    gap: spacing.md,
    padding: spacing.gutter,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
});
