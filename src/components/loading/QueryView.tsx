import type { ReactNode } from 'react';
import { FailureView } from '../common/FailureView';
import { Shimmer } from './Shimmer';

export interface QueryState<Data> {
  data: Data | undefined;
  isError: boolean;
  refetch(): unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  placeholder?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders the error, loading or loaded state of a query. */
export function QueryView<Data>({
  query,
  placeholder = <Shimmer />,
  children,
}: QueryViewProps<Data>) {
  if (query.isError) {
    return (
      <FailureView
        title="That would not load"
        message="Your journal has not been changed."
        onRetry={query.refetch}
      />
    );
  }
  return query.data === undefined ? placeholder : children(query.data);
}
