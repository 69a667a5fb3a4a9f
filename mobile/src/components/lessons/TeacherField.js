import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useField } from "../../hooks/useField";
import { concatenateLists } from "../../hooks/useRecordList";
import { useSupporters } from "../../hooks/useSupporters";
import { useStaffMembers } from "../../hooks/useUsers";
import { matchesSearch } from "../../utils/search";
import { joinDetails } from "../../utils/text";
import Field from "../form/Field";
import PickerTrigger from "../form/PickerTrigger";
import Avatar from "../ui/Avatar";
import InputBox from "../ui/InputBox";
import ListRow from "../ui/ListRow";
import QueryStatus from "../ui/QueryStatus";
import SearchInput from "../ui/SearchInput";
import Sheet from "../ui/Sheet";
import StateMessage from "../ui/StateMessage";

function TeacherOptions({ onSelect }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  const staffQuery = useStaffMembers();
  const matchingStaff = staffQuery.data?.filter(({ displayName }) => matchesSearch(displayName, search));
  const supportersQuery = useSupporters({ search });
  return (
    <>
      <SearchInput label={t("lessonsOffice:searchTeachers")} value={searchText} onChange={setSearchText} />
      <FlatList
        data={[...(matchingStaff ?? []), ...(supportersQuery.data ?? [])]}
        keyboardShouldPersistTaps="handled"
        onEndReached={supportersQuery.hasNextPage ? supportersQuery.fetchNextPage : undefined}
        ListFooterComponent={<QueryStatus query={concatenateLists([staffQuery, supportersQuery])} />}
        ListEmptyComponent={
          supportersQuery.data && (
            <StateMessage icon="search" tone="neutral" message={t("lessonsOffice:noTeachers")} />
          )
        }
        renderItem={({ item: teacher }) => (
          <ListRow
            isCompact
            leading={<Avatar name={teacher.displayName} userId={teacher.id} size={36} />}
            title={teacher.displayName}
            subtitle={joinDetails(t(`common:roles.${teacher.role ?? "supporter"}`), teacher.area)}
            onPress={() => onSelect(teacher)}
          />
        )}
      />
    </>
  );
}

/** Sets the form's `teacherId` and `teacherName` to a staff member or an approved supporter. */
export default function TeacherField() {
  const { t } = useTranslation();
  const idField = useField("teacherId");
  const nameField = useField("teacherName");
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = t("lessons:teacher");

  function selectTeacher({ id, displayName }) {
    idField.onChange(id);
    nameField.onChange(displayName);
    setIsSheetVisible(false);
  }

  return (
    <Field label={label} error={idField.error} focusRef={idField.focusRef}>
      <InputBox isInvalid={Boolean(idField.error)}>
        <PickerTrigger label={label} text={nameField.value} onPress={() => setIsSheetVisible(true)} />
      </InputBox>
      {isSheetVisible && (
        <Sheet isVisible isFullHeight title={label} onClose={() => setIsSheetVisible(false)}>
          <TeacherOptions onSelect={selectTeacher} />
        </Sheet>
      )}
    </Field>
  );
}
