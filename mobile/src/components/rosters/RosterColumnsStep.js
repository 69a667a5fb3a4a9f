import { useTranslation } from "react-i18next";

import { showMenu } from "../../hooks/useFeedback";
import Screen from "../layout/Screen";
import ScrollBody from "../layout/ScrollBody";
import Button from "../ui/Button";
import ListRow from "../ui/ListRow";
import Notice from "../ui/Notice";
import RowGroup from "../ui/RowGroup";

import RosterColumnList from "./RosterColumnList";

export default function RosterColumnsStep({ rosterImport, stepSelector, onContinue }) {
  const { t } = useTranslation();
  const { file, preview, errorMessage, isBusy, chooseFile, changeOptions } = rosterImport;
  const { columns, missingFields, sheetNames, sheetIndex } = preview;
  const hasLastMeeting = columns.some((column) => column.field === "imported_last_meeting_date");

  const chooseSheet = () =>
    showMenu({
      title: t("rostersOffice:changeSheet"),
      items: sheetNames.map((label, index) => ({
        label,
        isSelected: index === sheetIndex,
        icon: index === sheetIndex ? "checkmark" : "layers",
        onPress: () => changeOptions({ sheetIndex: index, columnFields: null, dateOrder: null }),
      })),
    });

  const footer = (
    <>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      {missingFields.length > 0 && (
        <Notice
          tone="warning"
          message={t("rostersOffice:missingField", { field: t(`rostersOffice:fields.${missingFields[0]}`) })}
        />
      )}
      <Button
        label={t("rostersOffice:checkRows")}
        isBusy={isBusy}
        disabled={isBusy || missingFields.length > 0}
        onPress={onContinue}
      />
    </>
  );

  return (
    <Screen title={t("rostersOffice:title")} footer={footer}>
      <ScrollBody>
        {stepSelector}
        <RowGroup>
          <ListRow
            isCompact
            disabled={isBusy}
            icon="document-text"
            tone="success"
            title={file.name}
            subtitle={t("rostersOffice:changeFile")}
            onPress={chooseFile}
          />
          {sheetNames.length > 1 && (
            <ListRow
              isCompact
              disabled={isBusy}
              icon="layers"
              tone="success"
              title={sheetNames[sheetIndex]}
              subtitle={t("rostersOffice:sheetPosition", {
                number: sheetIndex + 1,
                total: sheetNames.length,
              })}
              onPress={chooseSheet}
            />
          )}
        </RowGroup>
        {!hasLastMeeting && <Notice tone="warning" message={t("rostersOffice:noLastMeeting")} />}
        <RosterColumnList
          columns={columns}
          isBusy={isBusy}
          onChange={(columnFields) => changeOptions({ columnFields })}
        />
      </ScrollBody>
    </Screen>
  );
}
