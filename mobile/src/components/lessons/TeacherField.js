import { useTranslation } from "react-i18next";

import { useField } from "../../hooks/useField";
import { concatenateLists } from "../../hooks/useRecordList";
import { useSearch } from "../../hooks/useSearch";
import { useSupporters } from "../../hooks/useSupporters";
import { useStaffMembers } from "../../hooks/useUsers";
import { matchesSearch } from "../../utils/search";
import { joinDetails } from "../../utils/text";
import SheetPickerField from "../form/SheetPickerField";
import Avatar from "../ui/Avatar";
import ListRow from "../ui/ListRow";
import OptionList from "../ui/OptionList";
import SearchInput from "../ui/SearchInput";
import Sheet from "../ui/Sheet";

function TeacherOptions({ onSelect }) {
  const { t } = useTranslation();
  const [search, searchInputProps] = useSearch();
  const staffQuery = useStaffMembers();
  const matchingStaff = staffQuery.data?.filter(({ displayName }) => matchesSearch(displayName, search));
  const supportersQuery = useSupporters({ search });
  return (
    <>
      <SearchInput label={t("lessonsOffice:searchTeachers")} {...searchInputProps} />
      <OptionList
        query={concatenateLists([staffQuery, supportersQuery])}
        options={[...(matchingStaff ?? []), ...(supportersQuery.data ?? [])]}
        emptyTitle={t("lessonsOffice:noTeachers")}
        renderOption={(teacher) => (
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
  const label = t("lessons:teacher");

  function selectTeacher({ id, displayName }, closeSheet) {
    idField.onChange(id);
    nameField.onChange(displayName);
    closeSheet();
  }

  return (
    <SheetPickerField
      label={label}
      text={nameField.value}
      error={idField.error}
      focusRef={idField.focusRef}
      renderSheet={(closeSheet) => (
        <Sheet isVisible isFullHeight title={label} onClose={closeSheet}>
          <TeacherOptions onSelect={(teacher) => selectTeacher(teacher, closeSheet)} />
        </Sheet>
      )}
    />
  );
}
