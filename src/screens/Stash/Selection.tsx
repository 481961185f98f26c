import { useFocusEffect } from '@react-navigation/native';
import type { StashYarn } from '@woolgather/domain/stash/records';
import type { SharedValues } from '@woolgather/domain/stash/requests';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useCallback, useState, type ReactElement } from 'react';
import { BackHandler, View } from 'react-native';
import {
  SharedValuesSheet,
  type SharedField,
} from '../../components/stash/SharedValuesSheet';
import {
  Button,
  Header,
  showErrorToast,
  showToast,
  useConfirm,
} from '../../components/ui';
import { formatNumber, t, tPlural } from '../../i18n';
import { useBulkActions } from './useBulkActions';

const EDITED_FIELDS: SharedField[] = [
  'location',
  'fiber',
  'weight',
  'yardsPerSkein',
  'gramsPerSkein',
  'brand',
  'name',
  'shop',
];

interface SelectionProps {
  selectedYarns: StashYarn[];
  /** It must be stable, or its back handler would take precedence over an open sheet's. */
  onEnd: () => void;
}

interface SelectionHeaderProps extends SelectionProps {
  shownYarns: StashYarn[];
  onChange: (ids: Set<string>) => void;
}

export function SelectionHeader({
  selectedYarns,
  shownYarns,
  onChange,
  onEnd,
}: SelectionHeaderProps): ReactElement {
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onEnd();
          return true;
        },
      );
      return () => subscription.remove();
    }, [onEnd]),
  );

  const allIds = new Set(
    [...selectedYarns, ...shownYarns].map(yarn => yarn.id),
  );
  const hasAll = allIds.size === selectedYarns.length;
  return (
    <Header
      variant="close"
      title={t('{{total}} selected', {
        total: formatNumber(selectedYarns.length),
      })}
      onBack={onEnd}
      actions={
        <Button
          label={hasAll ? t('Select none') : t('Select all')}
          variant="link"
          size="small"
          onPress={() => onChange(hasAll ? new Set() : allIds)}
        />
      }
    />
  );
}

export function SelectionActions({
  selectedYarns,
  onEnd,
}: SelectionProps): ReactElement {
  const confirm = useConfirm();
  const { updateYarns, deleteYarns } = useBulkActions();
  const [isEditing, setIsEditing] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const count = selectedYarns.length;

  async function handleEdit(values: SharedValues): Promise<void> {
    await updateYarns(selectedYarns, values);
    showToast(
      tPlural(count, '{{count}} yarn updated', '{{count}} yarns updated'),
      { tone: 'success' },
    );
    onEnd();
  }

  async function handleDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: tPlural(
        count,
        'Delete {{count}} yarn?',
        'Delete {{count}} yarns?',
      ),
      message: t('Your published projects keep their own copies.'),
      confirmLabel: tPlural(
        count,
        'Delete {{count}} yarn',
        'Delete {{count}} yarns',
      ),
      destructive: true,
    });
    if (isConfirmed) {
      setIsDeleting(true);
      await deleteYarns(selectedYarns).then(onEnd, showErrorToast);
      setIsDeleting(false);
    }
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label={t('Delete')}
        icon={TrashIcon}
        variant="secondary"
        disabled={count === 0}
        loading={isDeleting}
        className="grow"
        onPress={handleDelete}
      />
      <Button
        label={t('Edit')}
        icon={PencilSimpleIcon}
        disabled={count === 0}
        className="grow-[3]"
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <SharedValuesSheet
          formKey={`selected-yarns:${selectedYarns[0]?.id}:${count}`}
          title={tPlural(count, 'Edit {{count}} yarn', 'Edit {{count}} yarns')}
          message={t(
            'Fill in only what should change. The rest stays as it is.',
          )}
          submitLabel={t('Save changes')}
          fields={EDITED_FIELDS}
          onSubmit={handleEdit}
          onClose={() => setIsEditing(false)}
        />
      )}
    </View>
  );
}
