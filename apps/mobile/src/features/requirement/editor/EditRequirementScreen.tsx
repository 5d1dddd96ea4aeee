import { useState } from 'react';

import { useLogbook } from '@/store/logbookStore';

import { MissingRequirement } from '../MissingRequirement';
import { RequirementForm } from './RequirementForm';

type EditRequirementScreenProps = { id: string };

/** Opens the form once its requirement has been read. From then on, no sync takes it away. */
export function EditRequirementScreen({ id }: EditRequirementScreenProps) {
  const saved = useLogbook((logbook) => logbook.requirements.find((each) => each.id === id));
  const [requirement, setRequirement] = useState(saved);
  if (saved && !requirement) setRequirement(saved);
  return requirement ? <RequirementForm requirement={requirement} /> : <MissingRequirement />;
}
