import type { ComponentProps, ReactElement } from 'react';
import { splitAtUrls } from '../navigation/links';
import { useOpenUrl } from './hooks/useOpenUrl';
import { Text } from './ui';

interface LinkedTextProps extends Pick<
  ComponentProps<typeof Text>,
  'variant' | 'numberOfLines' | 'className'
> {
  children: string;
}

/** Selectable text by a member, whose links open when pressed. */
export function LinkedText({
  children,
  ...props
}: LinkedTextProps): ReactElement {
  const openUrl = useOpenUrl();
  return (
    // Android does not truncate selectable text.
    <Text selectable={props.numberOfLines === undefined} {...props}>
      {splitAtUrls(children).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text
            key={index}
            role="link"
            variant={props.variant}
            tone="accent"
            className="underline"
            onPress={() => openUrl(part)}
          >
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}
