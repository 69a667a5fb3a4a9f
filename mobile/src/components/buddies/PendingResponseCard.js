import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import SyncTag from "../outbox/SyncTag";
import Avatar from "../ui/Avatar";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import Row from "../ui/Row";
import TitleBlock from "../ui/TitleBlock";
import Typography from "../ui/Typography";

import ResponseButtons from "./ResponseButtons";

/** A pair or accompaniment request that awaits the supporter. Each of `facts` is `{icon, text}`. */
export default function PendingResponseCard({ record, subtitle, facts, onAccept, onDecline }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        <Avatar name={record.workerName} userId={record.workerId} size={52} />
        <TitleBlock title={t("common:politeName", { name: record.workerName })} subtitle={subtitle} />
      </Row>
      <View style={styles.facts}>
        {facts
          .filter(({ text }) => text)
          .map(({ icon, text }) => (
            <Row key={icon}>
              <Icon name={`${icon}-outline`} size={22} />
              <Typography>{text}</Typography>
            </Row>
          ))}
      </View>
      <SyncTag record={record} />
      <ResponseButtons onAccept={onAccept} onDecline={onDecline} />
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
});
