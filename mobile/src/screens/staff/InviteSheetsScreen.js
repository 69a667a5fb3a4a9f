import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import QueryGate from "../../components/layout/QueryGate";
import Screen from "../../components/layout/Screen";
import StateScreen from "../../components/layout/StateScreen";
import DocumentPreview from "../../components/printing/DocumentPreview";
import InviteSheetsForm from "../../components/rosters/InviteSheetsForm";
import Notice from "../../components/ui/Notice";
import StateMessage from "../../components/ui/StateMessage";
import { spacing } from "../../constants/theme";
import { useInviteSheetCounts } from "../../hooks/useInviteSheets";

export default function InviteSheetsScreen({ navigation }) {
  const { t } = useTranslation();
  const countsQuery = useInviteSheetCounts();
  const [sheets, setSheets] = useState(null);
  const title = t("inviteSheetsOffice:title");

  if (sheets) {
    return (
      <Screen title={title}>
        <View style={styles.notice}>
          <Notice tone="warning" message={t("inviteSheetsOffice:shownOnce", { count: sheets.sheetCount })} />
        </View>
        <DocumentPreview html={sheets.html} title={title} />
      </Screen>
    );
  }

  const emptyScreen = (
    <StateScreen title={title}>
      <StateMessage
        icon="qr-code"
        title={t("inviteSheetsOffice:empty.title")}
        message={t("inviteSheetsOffice:empty.message")}
        actionLabel={t("rostersOffice:importExisting")}
        onAction={() => navigation.replace("RosterImport")}
      />
    </StateScreen>
  );
  return (
    <QueryGate skeletonShape="form" query={countsQuery} title={title}>
      {(counts) =>
        counts.notSignedIn > 0 ? <InviteSheetsForm counts={counts} onCreated={setSheets} /> : emptyScreen
      }
    </QueryGate>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
