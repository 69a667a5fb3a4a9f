import { useTranslation } from "react-i18next";

import { exportWorkbook } from "../../hooks/useExports";
import ConnectionGate from "../layout/ConnectionGate";
import Screen from "../layout/Screen";
import ScrollBody from "../layout/ScrollBody";
import Button from "../ui/Button";
import HeroPanel from "../ui/HeroPanel";
import ListRow from "../ui/ListRow";
import Notice from "../ui/Notice";
import RowGroup from "../ui/RowGroup";
import Typography from "../ui/Typography";

const TIP_ICONS = {
  columns: "grid",
  lastMeeting: "calendar",
  privacy: "lock-closed",
};

export default function RosterFileStep({ rosterImport: { errorMessage, chooseFile } }) {
  const { t } = useTranslation();
  const title = t("rostersOffice:title");
  const footer = (
    <>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button icon="folder-open-outline" label={t("rostersOffice:chooseFile")} onPress={chooseFile} />
    </>
  );
  return (
    <ConnectionGate title={title}>
      <Screen title={title} footer={footer}>
        <ScrollBody>
          <HeroPanel>
            <Typography variant="pageTitle" color="onPrimary">
              {t("rostersOffice:intro.title")}
            </Typography>
            <Typography color="onPrimaryMuted">{t("rostersOffice:intro.message")}</Typography>
          </HeroPanel>
          <RowGroup>
            {Object.entries(TIP_ICONS).map(([tip, icon]) => (
              <ListRow
                key={tip}

                icon={icon}
                title={t(`rostersOffice:tips.${tip}.title`)}
                subtitle={t(`rostersOffice:tips.${tip}.message`)}
              />
            ))}
          </RowGroup>
          <Button
            variant="outline"
            icon="download-outline"
            label={t("rostersOffice:getTemplate")}
            onPress={() => exportWorkbook("roster-template")}
          />
        </ScrollBody>
      </Screen>
    </ConnectionGate>
  );
}
