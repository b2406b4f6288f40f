import type {ComponentProps} from 'react';
import {QueryFallback} from './QueryFallback';
import {Screen} from './Screen';
import {ScrollContent} from './ScrollContent';

type Props = ComponentProps<typeof QueryFallback> & {title: string};

/** A whole screen whose query has no data yet. */
export function FallbackScreen({title, ...fallbackProps}: Props) {
  return (
    <Screen title={title}>
      <ScrollContent>
        <QueryFallback {...fallbackProps} />
      </ScrollContent>
    </Screen>
  );
}
