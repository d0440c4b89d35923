import {useState, type ComponentProps, type ReactNode} from 'react';
import {Loaded, Screen} from '../../components/common';

interface EditScreenProps<Data> {
  /** Shown until the record is there. */
  title: string;
  isNew: boolean;
  query: ComponentProps<typeof Loaded<Data>>['query'] & {isFetching: boolean};
  children: (record: Data | undefined) => ReactNode;
}

/** Opens a form once its record is read afresh: saving a cached copy would undo somebody else's change. */
export function EditScreen<Data>({title, isNew, query, children}: EditScreenProps<Data>) {
  const [settled, setSettled] = useState(false);
  if (!settled && !query.isFetching) setSettled(true);
  if (isNew) return children(undefined);
  const data = settled ? query.data : undefined;
  if (data !== undefined && query.error?.status !== 404) return children(data);
  return (
    <Screen title={title}>
      <Loaded query={{data, error: query.error, refetch: query.refetch}}>{() => null}</Loaded>
    </Screen>
  );
}
