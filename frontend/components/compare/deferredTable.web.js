// The table's gesture and animation libraries are a quarter of the web app's JavaScript, so they
// are fetched apart from the first load.
import { useQuery } from '@tanstack/react-query';
import { useCompareSet } from '../../providers/CompareSetProvider';
import QueryState from '../kit/QueryState';

/** Fetches the table's code at the first tick, so that it is at hand if the connection goes. */
export const usePrefetchedTable = () =>
  useQuery({
    queryKey: ['compareTableCode'],
    queryFn: () => import('./CompareTable'),
    enabled: useCompareSet().ids.length > 0,
    networkMode: 'offlineFirst',
    retry: 1,
    staleTime: Infinity,
    structuralSharing: false,
  });

export function CompareTable(props) {
  const code = usePrefetchedTable();
  return <QueryState query={code}>{({ default: Table }) => <Table {...props} />}</QueryState>;
}
