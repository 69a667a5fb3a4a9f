import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import EmergencyNumbers from "../../components/guide/EmergencyNumbers";
import GuideArticleRow from "../../components/guide/GuideArticleRow";
import PersonalEmergencyDetails from "../../components/guide/PersonalEmergencyDetails";
import Screen from "../../components/layout/Screen";
import ScrollBody from "../../components/layout/ScrollBody";
import SpeakButton from "../../components/phrases/SpeakButton";
import Card from "../../components/ui/Card";
import Notice from "../../components/ui/Notice";
import Row from "../../components/ui/Row";
import RowGroup from "../../components/ui/RowGroup";
import SectionHeading from "../../components/ui/SectionHeading";
import Typography from "../../components/ui/Typography";
import { EMERGENCY_PHRASES } from "../../constants/emergency";
import { useCurrentUser } from "../../hooks/useSession";

export default function EmergencyCardScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <Screen title={t("emergency:title")} eyebrow={t("guide:worksOffline")}>
      <ScrollBody>
        <EmergencyNumbers />
        <Notice tone="warning" message={t("emergency:dataOnlySim")} />
        {user && <PersonalEmergencyDetails />}
        <SectionHeading title={t("emergency:whatToSay")} />
        {EMERGENCY_PHRASES.map(({ key, japanese, romaji }) => (
          <Card key={key}>
            <Row>
              <View style={styles.phrase}>
                <Typography color="textSecondary">{t(`emergency:phrases.${key}`)}</Typography>
                <Typography variant="section" language="ja">
                  {japanese}
                </Typography>
                <Typography variant="secondary" language="en">
                  {romaji}
                </Typography>
              </View>
              <SpeakButton text={japanese} isIconOnly variant="primary" />
            </Row>
          </Card>
        ))}
        <SectionHeading title={t("emergency:disasters")} />
        <RowGroup>
          <GuideArticleRow articleKey="earthquake" />
          <GuideArticleRow articleKey="storm" />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ phrase: { flex: 1, gap: 2 } });
