import xorBy from "lodash/xorBy";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useField } from "../../hooks/useField";
import { useWorkers } from "../../hooks/useWorkers";
import { joinDetails } from "../../utils/text";
import Field from "../form/Field";
import PickerTrigger from "../form/PickerTrigger";
import Button from "../ui/Button";
import CheckboxRow from "../ui/CheckboxRow";
import InputBox from "../ui/InputBox";
import QueryStatus from "../ui/QueryStatus";
import SearchInput from "../ui/SearchInput";
import Sheet from "../ui/Sheet";
import StateMessage from "../ui/StateMessage";

function WorkerOptions({ selectedWorkers, onToggle }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const query = useWorkers({ search: useDebouncedValue(searchText.trim()) });
  return (
    <>
      <SearchInput label={t("workersOffice:search")} value={searchText} onChange={setSearchText} />
      <FlatList
        data={query.data ?? []}
        keyboardShouldPersistTaps="handled"
        onEndReached={query.hasNextPage ? query.fetchNextPage : undefined}
        ListHeaderComponent={<QueryStatus query={query} />}
        ListEmptyComponent={
          query.data && <StateMessage icon="search" tone="neutral" title={t("workersOffice:noResults")} />
        }
        renderItem={({ item: { id, displayName, caseNumber, employerName } }) => (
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
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);

  function toggleWorker(worker) {
    onChange(isSingle ? [worker] : xorBy(value, [worker], "id"));
    if (isSingle) closeSheet();
  }

  return (
    <Field label={label} hint={hint} error={error} focusRef={focusRef}>
      <InputBox isInvalid={Boolean(error)}>
        <PickerTrigger
          label={label}
          text={value.map((worker) => worker.displayName).join(", ")}
          onPress={() => setIsSheetVisible(true)}
        />
      </InputBox>
      {isSheetVisible && (
        <Sheet isVisible isFullHeight title={label} onClose={closeSheet}>
          <WorkerOptions selectedWorkers={value} onToggle={toggleWorker} />
          {!isSingle && (
            <Button
              label={t("workersOffice:confirmSelection", { selectedCount: value.length })}
              onPress={closeSheet}
            />
          )}
        </Sheet>
      )}
    </Field>
  );
}
