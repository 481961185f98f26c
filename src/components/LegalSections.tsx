import type { LegalDocument } from '@woolgather/domain/legal/document';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { t } from '../i18n';
import { ListGroup, Text } from './ui';

export function LegalSections({
  content,
}: {
  content: LegalDocument;
}): ReactElement {
  return (
    <View className="gap-3">
      <Text tone="soft">{t(content.introduction)}</Text>
      <ListGroup>
        {content.sections.map(({ heading, body }) => (
          <View key={heading} accessible tabIndex={0} className="gap-1 p-3">
            <Text weight="semibold">{t(heading)}</Text>
            <Text variant="label" tone="soft">
              {t(body)}
            </Text>
          </View>
        ))}
      </ListGroup>
    </View>
  );
}
