import { useJudgedDay } from './useJudgedDay';
import { useScope } from './useUnits';

export function useAviatorLink() {
  const scope = useScope();
  const { linkTo } = useJudgedDay();
  return ({ userId, unitId }: { userId: string; unitId?: string }) =>
    linkTo(`/units/${scope.unitId ?? unitId}/aviators/${userId}`);
}
