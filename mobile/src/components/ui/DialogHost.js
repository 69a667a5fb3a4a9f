import { useSelector } from "@legendapp/state/react";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { Platform, ScrollView } from "react-native";

import { closeDialog, getDialogRequest, isDialogVisible$ } from "../../store/dialog";

import Button from "./Button";
import Icon from "./Icon";
import ListRow from "./ListRow";
import Sheet from "./Sheet";
import Typography from "./Typography";

/** Renders the sheet of showMenu or requestConfirmation. */
export default function DialogHost() {
  const { t } = useTranslation();
  const isVisible = useSelector(isDialogVisible$);
  const resolveAfterDismissal = useRef(null);
  const request = getDialogRequest();
  if (!request) return null;

  function finishDialog(result) {
    closeDialog();
    // iOS cannot present the next sheet or picker until this one has been dismissed.
    if (Platform.OS === "ios") resolveAfterDismissal.current = () => request.resolve(result);
    else request.resolve(result);
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={request.title}
      onClose={() => finishDialog()}
      onDismiss={() => resolveAfterDismissal.current?.()}
    >
      <ScrollView>
        {request.message && <Typography color="textSecondary">{request.message}</Typography>}
        {request.items?.map((item, index) => (
          <ListRow
            key={index}
            isCompact
            accessibilityState={{ selected: item.isSelected }}
            icon={item.icon}
            tone={item.tone}
            title={item.label}
            trailing={item.isSelected ? <Icon name="checkmark-circle" size={24} color="primary" /> : null}
            onPress={() => finishDialog(item)}
          />
        ))}
      </ScrollView>
      {request.confirmLabel && (
        <>
          <Button
            variant={request.isDestructive ? "danger" : "primary"}
            label={request.confirmLabel}
            onPress={() => finishDialog(true)}
          />
          <Button variant="outline" label={t("common:goBack")} onPress={() => finishDialog(false)} />
        </>
      )}
    </Sheet>
  );
}
