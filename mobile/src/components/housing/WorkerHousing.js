import { useTranslation } from "react-i18next";

import { useHousing } from "../../hooks/useHousing";
import QueryContent from "../ui/QueryContent";
import SectionHeading from "../ui/SectionHeading";

import ContractList from "./ContractList";
import HousingDetails from "./HousingDetails";

export default function WorkerHousing({ workerId }) {
  const { t } = useTranslation();
  return (
    <QueryContent query={useHousing(workerId)} isInline skeletonRowCount={2}>
      {(housing) => (
        <>
          <SectionHeading title={t("housing:contracts.title")} />
          <ContractList housing={housing} />
          {housing.type && (
            <>
              <SectionHeading title={t("housing:home")} />
              <HousingDetails housing={housing} />
            </>
          )}
        </>
      )}
    </QueryContent>
  );
}
