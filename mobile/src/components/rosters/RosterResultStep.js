import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { openRoute } from "../../navigation/openRoute";
import Screen from "../layout/Screen";
import ScrollBody from "../layout/ScrollBody";
import Button from "../ui/Button";
import Notice from "../ui/Notice";
import StateMessage from "../ui/StateMessage";

export default function RosterResultStep({ result: { createdCount, skippedCount } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t("rostersOffice:title")}>
      <ScrollBody>
        <StateMessage
          icon="checkmark-circle"
          tone="success"
          title={t("rostersOffice:result.title", { count: createdCount })}
          message={t("rostersOffice:result.message")}
          actionLabel={t("inviteSheetsOffice:create")}
          onAction={() => navigation.replace("InviteSheets")}
        />
        {skippedCount > 0 && <Notice message={t("rostersOffice:result.skipped", { count: skippedCount })} />}
        <Button
          variant="outline"
          label={t("rostersOffice:result.openWorkers")}
          onPress={() => openRoute("Workers")}
        />
      </ScrollBody>
    </Screen>
  );
}
