import { useRef } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { pageContentStyle } from "../../constants/layout";
import { spacing } from "../../constants/theme";
import Screen from "../layout/Screen";
import ScreenFooter from "../layout/ScreenFooter";
import AudienceNotice from "../ui/AudienceNotice";
import Notice from "../ui/Notice";

import { ScrollToFieldContext } from "./Field";
import SubmitButton from "./SubmitButton";

const FOOTER_CLEARANCE = 110;

/**
 * A screen of fields whose submit button stays above the keyboard.
 * `form` comes from useRecordForm or useRequestForm. `audience` says who will see what is typed.
 * `footer` replaces the submit button.
 */
export default function FormScreen({
  form,
  title,
  eyebrow,
  headerAction,
  audience,
  submitLabel,
  submitVariant,
  footer,
  scrollEnabled,
  children,
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);

  function scrollToField(fieldView) {
    fieldView.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: top - spacing.lg, animated: !isMotionReduced }),
    );
  }

  return (
    <FormProvider {...form}>
      <Screen title={title} eyebrow={eyebrow} headerAction={headerAction}>
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          tabIndex={0}
          scrollEnabled={scrollEnabled}
          bottomOffset={FOOTER_CLEARANCE}
          keyboardShouldPersistTaps="handled"
        >
          <View ref={contentRef} collapsable={false} style={styles.content}>
            {form.hasRestoredDraft && (
              <Notice
                message={t("common:draftRestored")}
                actionLabel={t("common:startOver")}
                onAction={form.discardDraft}
              />
            )}
            <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
            {audience && <AudienceNotice message={audience} />}
          </View>
        </KeyboardAwareScrollView>
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <ScreenFooter>
            {footer ?? (
              <SubmitButton form={form} label={submitLabel ?? t("common:save")} variant={submitVariant} />
            )}
          </ScreenFooter>
        </KeyboardStickyView>
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({ content: { ...pageContentStyle, gap: spacing.gutter } });
