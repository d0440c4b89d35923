import {lazy, Suspense} from 'react';
import {LoadingState} from '../../../components/common';
import {useParams} from '../../../navigation/routes';
import {LIST_GROUPS} from '../lists';

const ListImport = lazy(() => import('../components/ListImport'));

export function ImportScreen() {
  const params = useParams<'Import'>();
  const kind =
    Object.values(LIST_GROUPS)
      .flat()
      .find(offered => offered === params.kind) ?? 'products';
  return (
    <Suspense fallback={<LoadingState />}>
      <ListImport key={kind} kind={kind} />
    </Suspense>
  );
}
