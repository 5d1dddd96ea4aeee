import { Redirect } from 'expo-router';

import { useLastKnown } from '@/shell/forms/useLastKnown';
import { useLogbook } from '@/store/logbookStore';

import { MissingRequirement } from '../MissingRequirement';
import { isEditable } from '../requirementActions';
import { RequirementForm } from './RequirementForm';

type EditRequirementScreenProps = { id: string };

/** Opens the form once its requirement has been read. From then on, no deletion takes it away. */
export function EditRequirementScreen({ id }: EditRequirementScreenProps) {
  const requirement = useLastKnown(
    useLogbook((logbook) => logbook.requirements.find((each) => each.id === id)),
  );
  if (!requirement) return <MissingRequirement />;
  if (!isEditable(requirement)) return <Redirect href={`/requirement/${id}`} />;
  return <RequirementForm requirement={requirement} saved={requirement} />;
}
