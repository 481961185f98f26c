import type { ComponentProps, ReactElement } from 'react';
import { createLink } from '../navigation/links';
import { splitLinks } from '../services/textLinks';
import { useOpenUrl } from './hooks/useOpenUrl';
import { Text } from './ui';

interface LinkedTextProps extends Pick<
  ComponentProps<typeof Text>,
  'variant' | 'numberOfLines' | 'className'
> {
  children: string;
}

/** Selectable text by a member, whose links and mentions open when pressed. */
export function LinkedText({
  children,
  ...props
}: LinkedTextProps): ReactElement {
  const openUrl = useOpenUrl();
  return (
    // Android does not truncate selectable text.
    <Text selectable={props.numberOfLines === undefined} {...props}>
      {splitLinks(children).map(({ text, url, username }, index) =>
        url || username ? (
          <Text
            key={index}
            role="link"
            variant={props.variant}
            tone="accent"
            className="underline"
            onPress={() => openUrl(url ?? createLink(`users/${username}`))}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
