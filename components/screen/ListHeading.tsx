import type { ReactElement } from 'react';

import { Text } from '../ui/Text';

/** Names the cards that follow it. */
export function ListHeading({ text }: { text: string }): ReactElement {
  return (
    <Text heading bold tone="muted">
      {text}
    </Text>
  );
}
