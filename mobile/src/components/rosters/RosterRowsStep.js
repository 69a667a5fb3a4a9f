import countBy from "lodash/countBy";
import xor from "lodash/xor";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { requestConfirmation } from "../../hooks/useFeedback";
import { getJapanToday } from "../../utils/dates";
import { listAcceptedRows } from "../../utils/rosters";
import ListBody from "../layout/ListBody";
import Screen from "../layout/Screen";
import Button from "../ui/Button";
import CheckboxRow from "../ui/CheckboxRow";
import FilterBar from "../ui/FilterBar";
import HeroMetrics from "../ui/HeroMetrics";
import HeroPanel from "../ui/HeroPanel";
import NoResultsMessage from "../ui/NoResultsMessage";
import Notice from "../ui/Notice";
import RowGroup from "../ui/RowGroup";

import DateOrderChoice from "./DateOrderChoice";
import RosterRowCard from "./RosterRowCard";

const STATUS_COLORS = {
  new: "onPrimarySuccess",
  existing: "onPrimary",
  unsure: "onPrimaryWarning",
  invalid: "onPrimaryDanger",
};
const STATUSES = Object.keys(STATUS_COLORS);

const hasAmbiguousDate = (row) => row.errors.some((error) => error.code === "cell_ambiguous_date");
const hasArrived = ({ worker }) => worker.arrivalDate && worker.arrivalDate <= getJapanToday();

export default function RosterRowsStep({ rosterImport, stepSelector }) {
  const { t } = useTranslation();
  const { options, preview, errorMessage, isBusy, changeOptions, confirmImport } = rosterImport;
  const [filter, setFilter] = useState("all");
  const [confirmedRowNumbers, setConfirmedRowNumbers] = useState([]);
  const [completeArrivalDuties, setCompleteArrivalDuties] = useState(false);
  const { rows } = preview;
  const counts = countBy(rows, "status");
  const acceptedRows = listAcceptedRows(rows, confirmedRowNumbers);
  const arrivedCount = acceptedRows.filter(hasArrived).length;

  async function requestImport() {
    const skippedCount = rows.length - acceptedRows.length;
    const isConfirmed = await requestConfirmation({
      title: t("rostersOffice:confirm.title", { count: acceptedRows.length }),
      message: skippedCount
        ? t("rostersOffice:confirm.skipped", { count: skippedCount })
        : t("rostersOffice:confirm.message"),
      confirmLabel: t("rostersOffice:confirm.action"),
    });
    if (isConfirmed) await confirmImport({ confirmedRowNumbers, completeArrivalDuties });
  }

  const header = (
    <>
      {stepSelector}
      <HeroPanel>
        <HeroMetrics
          metrics={STATUSES.map((status) => ({
            label: t(`rostersOffice:statuses.${status}`),
            value: counts[status] ?? 0,
            color: STATUS_COLORS[status],
            onPress: () => setFilter(status),
          }))}
        />
      </HeroPanel>
      {(options.dateOrder || rows.some(hasAmbiguousDate)) && (
        <DateOrderChoice value={options.dateOrder} onChange={(dateOrder) => changeOptions({ dateOrder })} />
      )}
      {arrivedCount > 0 && (
        <RowGroup>
          <CheckboxRow
            label={t("rostersOffice:completeDuties")}
            description={t("rostersOffice:completeDutiesHint", { count: arrivedCount })}
            isChecked={completeArrivalDuties}
            onChange={setCompleteArrivalDuties}
          />
        </RowGroup>
      )}
      <FilterBar
        options={["all", ...STATUSES].map((value) => ({
          value,
          label: t(`rostersOffice:statuses.${value}`),
        }))}
        value={filter}
        onChange={setFilter}
      />
    </>
  );

  const footer = (
    <>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      {acceptedRows.length > 0 ? (
        <Button
          label={t("rostersOffice:importWorkers", { count: acceptedRows.length })}
          isBusy={isBusy}
          disabled={isBusy}
          onPress={requestImport}
        />
      ) : (
        <Notice message={t("rostersOffice:nothingToImport")} />
      )}
    </>
  );

  const visibleRows = rows.filter((row) => filter === "all" || row.status === filter);
  return (
    <Screen title={t("rostersOffice:title")} footer={footer}>
      <ListBody
        query={{ data: visibleRows.map((row) => ({ ...row, id: String(row.rowNumber) })) }}
        header={header}
        empty={<NoResultsMessage title={t("rostersOffice:noRows")} />}
        onRefresh={() => changeOptions({})}
        renderRecord={(row) => (
          <RosterRowCard
            row={row}
            isConfirmed={confirmedRowNumbers.includes(row.rowNumber)}
            onToggleConfirmed={() => setConfirmedRowNumbers(xor(confirmedRowNumbers, [row.rowNumber]))}
          />
        )}
      />
    </Screen>
  );
}
