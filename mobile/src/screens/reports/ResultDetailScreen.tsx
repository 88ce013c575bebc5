import type { ReactNode } from 'react';
import { useResult } from '../../api/results';
import { usableData } from '../../components/layout/Loaded';
import type { RouteProps } from '../../routing/routes';
import { ObserversResult } from '../results/ObserversResult';
import { OfficersResult } from '../review/OfficersResult';

export function ResultDetailScreen({ route }: RouteProps<'ResultDetail'>): ReactNode {
  const read = useResult(route.params.id);
  const result = usableData(read);
  if (result?.submissions && !result.isMine) return <OfficersResult result={result} />;
  return <ObserversResult read={read} />;
}
