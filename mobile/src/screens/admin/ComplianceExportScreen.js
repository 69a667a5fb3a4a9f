import { useTranslation } from "react-i18next";

import ConnectionGate from "../../components/layout/ConnectionGate";
import Screen from "../../components/layout/Screen";
import ScrollBody from "../../components/layout/ScrollBody";
import ExportContents from "../../components/rosters/ExportContents";
import AudienceNotice from "../../components/ui/AudienceNotice";
import Button from "../../components/ui/Button";
import { exportWorkbook } from "../../hooks/useExports";

export default function ComplianceExportScreen() {
  const { t } = useTranslation();
  const title = t("exportsOffice:title");
  const footer = <Button label={t("exportsOffice:export")} onPress={() => exportWorkbook("compliance")} />;
  return (
    <ConnectionGate title={title}>
      <Screen title={title} footer={footer}>
        <ScrollBody>
          <ExportContents sheetNames={["compliance"]} />
          <AudienceNotice message={t("exportsOffice:audience")} />
        </ScrollBody>
      </Screen>
    </ConnectionGate>
  );
}
