import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useResidenceRecord } from "../../hooks/useResidenceRecord";
import { formatFullDate } from "../../utils/formatDates";
import DetailRow from "../ui/DetailRow";
import Notice from "../ui/Notice";
import QueryContent from "../ui/QueryContent";
import RowGroup from "../ui/RowGroup";
import SectionHeading from "../ui/SectionHeading";
import StateMessage from "../ui/StateMessage";

function ResidenceDetails({ record }) {
  const { t } = useTranslation();
  const { cardName, birthDate, sex, maskedCardNumber, cardExpiryDate } = record;
  return (
    <RowGroup>
      <DetailRow label={t("recordsOffice:residence.cardName")} value={cardName} />
      <DetailRow
        label={t("recordsOffice:residence.birthDate")}
        value={birthDate && formatFullDate(birthDate)}
      />
      <DetailRow
        label={t("recordsOffice:residence.sex")}
        value={sex && t(`recordsOffice:residence.sexes.${sex}`)}
      />
      <DetailRow label={t("recordsOffice:residence.cardNumber")} value={maskedCardNumber} />
      <DetailRow
        label={t("recordsOffice:residence.cardExpiryDate")}
        value={cardExpiryDate && formatFullDate(cardExpiryDate)}
      />
    </RowGroup>
  );
}

export default function ResidenceSection({ workerId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useResidenceRecord(workerId);
  const hasValues = Object.entries(query.data ?? {}).some(([name, value]) => value && name !== "workerId");
  const openForm = () => navigation.navigate("ResidenceForm", { workerId });

  if (query.error?.code === "residence_record_restricted") {
    return <Notice tone="neutral" icon="lock-closed" message={query.error.message} />;
  }
  return (
    <>
      <SectionHeading
        title={t("recordsOffice:residence.title")}
        actionLabel={t("common:edit")}
        onAction={hasValues ? openForm : undefined}
      />
      <QueryContent query={query} isInline skeletonRowCount={2}>
        {(record) =>
          hasValues ? (
            <ResidenceDetails record={record} />
          ) : (
            <StateMessage
              icon="card"
              message={t("recordsOffice:residence.empty")}
              actionLabel={t("recordsOffice:residence.add")}
              onAction={openForm}
            />
          )
        }
      </QueryContent>
    </>
  );
}
