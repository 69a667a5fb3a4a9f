import { useTranslation } from "react-i18next";

import Screen from "../../components/layout/Screen";
import ScrollBody from "../../components/layout/ScrollBody";
import Button from "../../components/ui/Button";
import DetailRow from "../../components/ui/DetailRow";
import QueryContent from "../../components/ui/QueryContent";
import RowGroup from "../../components/ui/RowGroup";
import ContactCard from "../../components/users/ContactCard";
import { useWorker } from "../../hooks/useWorkers";
import { getCountryName } from "../../utils/countries";
import { formatEmail } from "../../utils/emails";
import { formatFullDate } from "../../utils/formatDates";
import { joinDetails } from "../../utils/text";

export default function WorkerDetailsScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { workerId } = route.params;
  const query = useWorker(workerId);
  const editButton = (
    <Button
      icon="create-outline"
      label={t("common:edit")}
      onPress={() => navigation.navigate("WorkerForm", { workerId })}
    />
  );
  return (
    <Screen
      title={t("workersOffice:details")}
      eyebrow={query.data?.caseNumber}
      footer={query.data && editButton}
    >
      <ScrollBody isRefreshable>
        <QueryContent skeletonShape="detail" query={query}>
          {(worker) => (
            <>
              <ContactCard
                person={worker}
                subtitle={joinDetails(
                  getCountryName(worker.nationality),
                  t(`common:languages.${worker.language}`),
                )}
              >
                {worker.unconfirmedEmail && (
                  <DetailRow icon="mail-outline" label={t("common:email")} value={formatEmail(worker)} />
                )}
              </ContactCard>
              <RowGroup>
                <DetailRow
                  icon="business-outline"
                  label={t("workersOffice:fields.employerName")}
                  value={worker.employerName}
                />
                <DetailRow
                  icon="person-outline"
                  label={t("workersOffice:fields.supervisorName")}
                  value={worker.supervisorName}
                />
                <DetailRow
                  icon="id-card-outline"
                  label={t("workersOffice:fields.assignedStaff")}
                  value={worker.assignedStaffName}
                />
                <DetailRow
                  icon="document-text-outline"
                  label={t("workersOffice:fields.residenceAppDate")}
                  value={worker.residenceAppDate && formatFullDate(worker.residenceAppDate)}
                />
                <DetailRow
                  icon="airplane-outline"
                  label={t("workersOffice:fields.arrivalDate")}
                  value={worker.arrivalDate && formatFullDate(worker.arrivalDate)}
                />
              </RowGroup>
            </>
          )}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}
