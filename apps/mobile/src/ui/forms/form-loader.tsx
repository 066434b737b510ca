import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { QueryView } from '../query-view.tsx';
import { Screen } from '../screen.tsx';
import { ScrollContent } from '../scroll-content.tsx';

interface FormLoaderProps<Data> {
  title: string;
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a form screen once its initial values have loaded. */
export function FormLoader<Data>({ title, query, children }: FormLoaderProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <Screen title={title}>
      <ScrollContent>
        <QueryView query={query}>{() => null}</QueryView>
      </ScrollContent>
    </Screen>
  );
}
