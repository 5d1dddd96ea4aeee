import { useJudgedDay } from './useJudgedDay';
import { useUnit } from './useUnits';

export function useAviatorLink() {
  const { unitId } = useUnit();
  const { linkTo } = useJudgedDay();
  return ({ userId }: { userId: string }) => linkTo(`/units/${unitId}/aviators/${userId}`);
}
