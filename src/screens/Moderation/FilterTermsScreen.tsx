import {
  createFilterTermSchema,
  type FilterTerm,
} from '@woolgather/domain/moderation/filter-terms';
import { FunnelIcon } from 'phosphor-react-native/src/icons/Funnel';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSubmit } from '../../components/hooks/useSubmit';
import {
  Button,
  EmptyState,
  FormTextField,
  Header,
  IconButton,
  ListGroupItem,
  ListRow,
  OfflineBanner,
  PagedList,
  Screen,
  showErrorToast,
  showUndoToast,
  Text,
  useSchemaForm,
} from '../../components/ui';
import { usePagedList } from '../../hooks/usePagedList';
import { t } from '../../i18n';
import {
  queryFilterTerms,
  useAddFilterTermMutation,
  useDeleteFilterTermMutation,
} from '../../services/moderationEndpoints';

function TermForm(): ReactElement {
  const [addTerm] = useAddFilterTermMutation();
  const form = useSchemaForm(createFilterTermSchema, { text: '' }, 'onSubmit');
  const { submitForm, isSubmitting } = useSubmit(form, async request => {
    await addTerm(request).unwrap();
    form.reset();
  });

  return (
    <View className="gap-3 pb-4">
      <OfflineBanner />
      <Text tone="soft">
        {t(
          'New or edited public text that matches one of these is hidden, and waits in Open reports.',
        )}
      </Text>
      <FormTextField
        control={form.control}
        name="text"
        label={t('Word, phrase or link')}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Button
        label={t('Add to the filter')}
        loading={isSubmitting}
        onPress={submitForm}
      />
    </View>
  );
}

function TermRow({
  term: { id, kind, text },
}: {
  term: FilterTerm;
}): ReactElement {
  const [addTerm] = useAddFilterTermMutation();
  const [deleteTerm] = useDeleteFilterTermMutation();

  function handleDelete(): void {
    deleteTerm(id)
      .unwrap()
      .then(
        () =>
          showUndoToast(t('Removed from the filter'), () =>
            addTerm({ text }).unwrap().catch(showErrorToast),
          ),
        showErrorToast,
      );
  }

  return (
    <ListRow
      title={text}
      subtitle={
        kind === 'domain'
          ? t('Any link to this site')
          : t('As whole words, in any case')
      }
      trailing={
        <IconButton
          icon={TrashIcon}
          label={t('Remove {{text}}', { text })}
          onPress={handleDelete}
        />
      }
    />
  );
}

export function FilterTermsScreen(): ReactElement {
  const list = usePagedList(queryFilterTerms());
  return (
    <Screen header={<Header title={t('Word filter')} />}>
      <PagedList
        list={list}
        keyExtractor={term => term.id}
        header={<TermForm />}
        renderItem={({ item, index }) => (
          <ListGroupItem
            isFirst={index === 0}
            isLast={item === list.items?.at(-1)}
          >
            <TermRow term={item} />
          </ListGroupItem>
        )}
        empty={
          <EmptyState
            icon={FunnelIcon}
            title={t('Nothing is filtered yet')}
            message={t('Add a word, a phrase or a link above.')}
          />
        }
      />
    </Screen>
  );
}
