import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '../ui';

/** A link at the end of a section's title. Its touch target overlaps the space around that line. */
export function SectionLink(
  props: Pick<ButtonProps, 'label' | 'aria-label' | 'onPress'>,
): ReactElement {
  return (
    <Button variant="link" size="small" className="-my-2 -mr-3" {...props} />
  );
}
