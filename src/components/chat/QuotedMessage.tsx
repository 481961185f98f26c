import type { MessageQuote } from '@woolgather/domain/chat/records';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n';
import { Photo, Text, type Tone } from '../ui';

interface QuotedMessageProps {
  /** Null when it was deleted, or its sender is blocked. */
  quote: MessageQuote | null;
  tone?: Tone;
}

function describeQuote(quote: MessageQuote | null): string {
  if (!quote) {
    return t('This message isn’t available');
  }
  const text = quote.spoiler
    ? t('Spoiler')
    : quote.body.replace(/\s+/g, ' ') || t('Photo');
  return t('{{username}}: {{text}}', { username: quote.sender.username, text });
}

export function QuotedMessage({
  quote,
  tone = 'soft',
}: QuotedMessageProps): ReactElement {
  return (
    <View className="shrink flex-row items-center gap-2 border-l-2 border-accent pl-2">
      {quote?.thumbUrl ? (
        <Photo
          aria-hidden
          uri={quote.thumbUrl}
          className="h-8 w-8 rounded-sm"
        />
      ) : null}
      <Text variant="caption" tone={tone} numberOfLines={2} className="shrink">
        {describeQuote(quote)}
      </Text>
    </View>
  );
}
