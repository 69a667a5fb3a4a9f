import { useTranslation } from "react-i18next";

import { chooseFiles } from "../../hooks/useFiles";
import { formatFileSize } from "../../utils/files";
import Field from "../form/Field";
import Button from "../ui/Button";
import IconButton from "../ui/IconButton";
import ListRow from "../ui/ListRow";
import RowGroup from "../ui/RowGroup";

/** Holds `files` for a record that does not exist yet. The form queues them once it has saved. */
export default function FilePickerField({ files, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  return (
    <Field isOptional {...fieldProps}>
      {files.length > 0 && (
        <RowGroup>
          {files.map((file) => (
            <ListRow
              key={file.uri}
              isCompact
              title={file.name}
              subtitle={formatFileSize(file.size)}
              trailing={
                <IconButton
                  icon="close"
                  label={t("files:delete.action")}
                  onPress={() => onChange(files.filter((other) => other !== file))}
                />
              }
            />
          ))}
        </RowGroup>
      )}
      <Button
        variant="tonal"
        icon="attach"
        label={t("files:add")}
        onPress={async () => onChange([...files, ...(await chooseFiles({ isMultiple: true }))])}
      />
    </Field>
  );
}
