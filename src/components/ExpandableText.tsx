import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { t } from '../i18n';
import { LinkedText } from './LinkedText';
import { Button } from './ui';

const COLLAPSED_LINE_COUNT = 4;
const MAX_UNCOLLAPSED_LENGTH = 240;

/** Shows the first lines of a long text, with a button for the rest. Renders nothing for an empty one. */
export function ExpandableText({
  text,
}: {
  text: string;
}): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong =
    text.length > MAX_UNCOLLAPSED_LENGTH ||
    text.split('\n').length > COLLAPSED_LINE_COUNT;
  if (!text) {
    return null;
  }

  return (
    <View>
      <LinkedText
        variant="label"
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {text}
      </LinkedText>
      {isLong && (
        <Button
          label={isExpanded ? t('Show less') : t('Read all')}
          variant="link"
          size="small"
          className="-my-2 -ml-3 self-start"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}
