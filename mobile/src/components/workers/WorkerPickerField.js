import xorBy from "lodash/xorBy";
import { useTranslation } from "react-i18next";

import { useField } from "../../hooks/useField";
import { useSearch } from "../../hooks/useSearch";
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
  const [search, searchInputProps] = useSearch();
  const query = useWorkers({ search });
  return (
    <>
      <SearchInput label={t("workersOffice:search")} {...searchInputProps} />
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
    const workers = xorBy(value, [worker], "id");
    onChange(isSingle ? workers.slice(-1) : workers);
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
