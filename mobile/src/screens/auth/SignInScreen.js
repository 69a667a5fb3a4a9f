import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import logo from "../../../assets/logo.png";
import EmailSignInForm from "../../components/auth/EmailSignInForm";
import InviteSignInForm from "../../components/auth/InviteSignInForm";
import Button from "../../components/ui/Button";
import Card from "../../components/ui/Card";
import Icon from "../../components/ui/Icon";
import Notice from "../../components/ui/Notice";
import SegmentedControl from "../../components/ui/SegmentedControl";
import Touchable from "../../components/ui/Touchable";
import Typography from "../../components/ui/Typography";
import { colors, heroGradient, radii, spacing } from "../../constants/theme";
import { showLanguageMenu } from "../../hooks/useAccount";
import { signIn, useIsSessionExpired } from "../../hooks/useAuth";
import { LANGUAGE_ENDONYMS } from "../../i18n/languages";
import { joinDetails } from "../../utils/text";

export default function SignInScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const insets = useSafeAreaInsets();
  const isSessionExpired = useIsSessionExpired();
  const [method, setMethod] = useState("email");
  const [chosenLanguage, setChosenLanguage] = useState();
  const chooseLanguage = async () => setChosenLanguage((await showLanguageMenu()) ?? chosenLanguage);
  const submitCode = (credentials) => signIn({ ...credentials, chosenLanguage });

  return (
    <LinearGradient colors={heroGradient} style={[styles.screen, { paddingTop: insets.top }]}>
      <StatusBar style="light" />
      <KeyboardAwareScrollView
        bottomOffset={150}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.section }]}
      >
        <Touchable
          aria-label={joinDetails(t("common:language"), LANGUAGE_ENDONYMS[i18n.language])}
          onPress={chooseLanguage}
          style={styles.language}
        >
          <Icon name="language" color="onPrimary" />
          <Typography variant="label" color="onPrimary">
            {LANGUAGE_ENDONYMS[i18n.language]}
          </Typography>
          <Icon name="chevron-down" size={16} color="onPrimary" />
        </Touchable>
        <View style={styles.brand}>
          <Image source={logo} alt="" accessibilityLabel="" style={styles.logo} />
          <Typography role="heading" variant="display" color="onPrimary" language="en">
            {t("common:appName")}
          </Typography>
          <Typography color="onPrimaryMuted" isCentered>
            {t("auth:tagline")}
          </Typography>
        </View>
        <Card style={styles.card}>
          {isSessionExpired && <Notice tone="warning" message={t("auth:sessionExpired")} />}
          <SegmentedControl
            options={["email", "invite"].map((value) => ({ value, label: t(`auth:methods.${value}`) }))}
            value={method}
            onChange={setMethod}
          />
          {method === "email" ? (
            <EmailSignInForm onSubmitCode={submitCode} />
          ) : (
            <InviteSignInForm onSubmitCode={submitCode} />
          )}
        </Card>
        <Typography color="onPrimaryMuted" isCentered>
          {t("auth:noEmailHint")}
        </Typography>
        <Button
          variant="overlay"
          icon="warning"
          label={t("emergency:title")}
          onPress={() => navigation.navigate("EmergencyCard")}
        />
      </KeyboardAwareScrollView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.primaryDark },
  content: { gap: spacing.section, padding: spacing.gutter },
  language: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-end",
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.lightOverlay,
  },
  brand: { alignItems: "center", gap: spacing.xs },
  logo: { width: 88, height: 88, marginBottom: spacing.md },
  card: { gap: spacing.lg, padding: spacing.gutter },
});
