import type { ProjectSummary } from '@woolgather/domain/projects/records';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState, type ReactElement } from 'react';
import { ProjectPickerSheet } from '../../components/projects/ProjectPickerSheet';
import { ProjectRow } from '../../components/projects/ProjectRow';
import {
  Card,
  Field,
  IconButton,
  SelectField,
  type FieldProps,
} from '../../components/ui';
import { t } from '../../i18n';

interface TargetProjectFieldProps extends Pick<FieldProps, 'error' | 'hint'> {
  project: ProjectSummary | null;
  onChange: (project: ProjectSummary | null) => void;
}

export function TargetProjectField({
  project,
  onChange,
  ...messages
}: TargetProjectFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const fieldProps = {
    label: t('Target project'),
    optional: true,
    ...messages,
  };

  function handleSelect(selectedProject: ProjectSummary): void {
    setIsOpen(false);
    onChange(selectedProject);
  }

  return (
    <>
      {project ? (
        <Field {...fieldProps}>
          <Card>
            <ProjectRow
              project={project}
              trailing={
                <IconButton
                  icon={XIcon}
                  size={18}
                  label={t('Remove target project')}
                  onPress={() => onChange(null)}
                />
              }
            />
          </Card>
        </Field>
      ) : (
        <SelectField
          placeholder={t('Choose a project')}
          icon={MagnifyingGlassIcon}
          onPress={() => setIsOpen(true)}
          {...fieldProps}
        />
      )}
      {isOpen && (
        <ProjectPickerSheet
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
