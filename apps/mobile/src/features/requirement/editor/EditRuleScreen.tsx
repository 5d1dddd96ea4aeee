import { useState } from 'react';

import { useLogbook } from '@/store/logbookStore';

import { MissingRule } from '../MissingRule';
import { RuleForm } from './RuleForm';

type EditRuleScreenProps = { id: string };

/** Opens the form once its rule has been read. From then on, no sync takes it away. */
export function EditRuleScreen({ id }: EditRuleScreenProps) {
  const saved = useLogbook((logbook) => logbook.requirements.find((each) => each.id === id));
  const [rule, setRule] = useState(saved);
  if (saved && !rule) setRule(saved);
  return rule ? <RuleForm rule={rule} /> : <MissingRule />;
}
