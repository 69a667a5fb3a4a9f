import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { showSaveToast } from "../../hooks/useFeedback";
import { updateHousing, useHousing } from "../../hooks/useHousing";
import SyncTag from "../outbox/SyncTag";
import QueryContent from "../ui/QueryContent";
import Row from "../ui/Row";
import SectionHeading from "../ui/SectionHeading";
import StateMessage from "../ui/StateMessage";

import ContractList from "./ContractList";
import HousingDetails from "./HousingDetails";

export default function HousingTab({ worker }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openForm = () => navigation.navigate("HousingForm", { workerId: worker.id });

  return (
    <QueryContent query={useHousing(worker.id)}>
      {(housing) => (
        <>
          <Row isSpread>
            <SectionHeading title={t("housing:contracts.title")} />
            <SyncTag record={housing} />
          </Row>
          <ContractList
            housing={housing}
            onChange={async (values) => showSaveToast(await updateHousing(worker, housing, values))}
          />
          <SectionHeading
            title={t("housing:home")}
            actionLabel={t("common:edit")}
            onAction={housing.type ? openForm : undefined}
          />
          {housing.type ? (
            <HousingDetails housing={housing} />
          ) : (
            <StateMessage
              icon="home"
              tone="housing"
              message={t("housingOffice:empty")}
              actionLabel={t("housingOffice:add")}
              onAction={openForm}
            />
          )}
        </>
      )}
    </QueryContent>
  );
}
