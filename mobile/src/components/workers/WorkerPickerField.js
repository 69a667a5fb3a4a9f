import xorBy from "lodash/xorBy";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useField } from "../../hooks/useField";
import { useWorkers } from "../../hooks/useWorkers";
import { joinDetails } from "../../utils/text";
import SheetPickerField from "../form/SheetPickerField";
import Button from "../ui/Button";
import CheckboxRow from "../ui/CheckboxRow";
import OptionList from "../ui/OptionList";
import SearchInput from "../ui/SearchInput";
import Sheet from "../ui/Sheet";

function WorkerOptions({ selectedWorkers, onToggle }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const query = useWorkers({ search: useDebouncedValue(searchText.trim()) });
  return (
    <>
      <SearchInput label={t("workersOffice:search")} value={searchText} onChange={setSearchText} />
      <OptionList
        query={query}
        emptyTitle={t("workersOffice:noResults")}
        renderOption={({ id, displayName, caseNumber, employerName }) => (
          <CheckboxRow
            label={displayName}
            description={joinDetails(caseNumber, employerName)}
            isChecked={selectedWorkers.some((worker) => worker.id === id)}
            onChange={() => onToggle({ id, displayName })}
          />
        )}
      />
    </>
  );
}

/** The field's value is a list of `{id, displayName}`. With `isSingle`, it holds at most one. */
export default function WorkerPickerField({ name, label, hint, isSingle }) {
  const { t } = useTranslation();
  const { value, onChange, focusRef, error } = useField(name);

  function toggleWorker(worker, closeSheet) {
    onChange(isSingle ? [worker] : xorBy(value, [worker], "id"));
    if (isSingle) closeSheet();
  }

  return (
    <SheetPickerField
      label={label}
      hint={hint}
      text={value.map((worker) => worker.displayName).join(", ")}
      error={error}
      focusRef={focusRef}
      renderSheet={(closeSheet) => (
        <Sheet isVisible isFullHeight title={label} onClose={closeSheet}>
          <WorkerOptions selectedWorkers={value} onToggle={(worker) => toggleWorker(worker, closeSheet)} />
          {!isSingle && (
            <Button
              label={t("workersOffice:confirmSelection", { selectedCount: value.length })}
              onPress={closeSheet}
            />
          )}
        </Sheet>
      )}
    />
  );
}
