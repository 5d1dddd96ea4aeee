import { failedWith } from '@rotorbook/client';
import type { UseQueryResult } from '@tanstack/react-query';
import { cloudOfflineOutline, eyeOffOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';

import { Button } from './Button';
import { EmptyView } from './EmptyView';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

type Props<Data> = { query: UseQueryResult<Data>; children: (data: Data) => ReactNode };

/** The loading and failed states of any view. */
export function Loaded<Data>({ query, children }: Props<Data>) {
  const { data, error } = query;
  // What was loaded before a refusal must go: the aviator may have left, or the manager been removed.
  if (failedWith(error, 'refused')) {
    return <EmptyView icon={eyeOffOutline} title="Not available" line={error.message} />;
  }

  const retry = (variant: 'primary' | 'quiet') => (
    <Button variant={variant} busy={query.isFetching} onClick={() => void query.refetch()}>
      Try again
    </Button>
  );
  if (data === undefined) {
    if (!error) return <Skeleton />;
    return (
      <div role="alert">
        <EmptyView
          icon={cloudOfflineOutline}
          title="This could not be loaded"
          line={error.message}
          action={retry('primary')}
        />
      </div>
    );
  }
  return (
    <>
      {error && (
        <Notice variant="failure" action={retry('quiet')}>
          This may be out of date. {error.message}
        </Notice>
      )}
      {children(data)}
    </>
  );
}
