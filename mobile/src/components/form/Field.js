import { createContext, useContext, useImperativeHandle, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { useScreenReaderAnnouncement } from "../../hooks/useScreenReaderAnnouncement";
import { joinDetails } from "../../utils/text";
import Icon from "../ui/Icon";
import Row from "../ui/Row";
import Typography from "../ui/Typography";

export const ScrollToFieldContext = createContext(null);

/**
 * The label, hint and error around a control. A control that cannot take keyboard focus passes its
 * `focusRef`, so that the form scrolls to it when it has the first error.
 */
export default function Field({ label, hint, isOptional, error, focusRef, children }) {
  const { t } = useTranslation();
  const viewRef = useRef(null);
  const scrollToField = useContext(ScrollToFieldContext);
  useImperativeHandle(focusRef, () => ({ focus: () => viewRef.current && scrollToField?.(viewRef.current) }));
  useScreenReaderAnnouncement(error && joinDetails(label, error.message));

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      {label && (
        <Row gap="sm" isWrapping>
          <Typography variant="label">{label}</Typography>
          {isOptional && <Typography variant="secondary">{t("common:optional")}</Typography>}
        </Row>
      )}
      {children}
      {error && (
        <Row gap="xs">
          <Icon name="alert-circle" size={16} color="danger" />
          <Typography role="alert" variant="secondary" color="danger">
            {error.message}
          </Typography>
        </Row>
      )}
      {hint && <Typography variant="secondary">{hint}</Typography>}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
