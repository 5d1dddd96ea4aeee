import {
  customRequirement,
  REQUIREMENT_KIND_LABELS,
  REQUIREMENT_KINDS,
  REQUIREMENT_TEMPLATES,
  type RequirementFields,
  requirementFromTemplate,
  type SetRequirementFields,
  TEMPLATE_CAUTION,
  templatesOf,
} from '@rotorbook/domain';
import { addOutline } from 'ionicons/icons';
import { flushSync } from 'react-dom';

import { useJudgedDay } from '@/store/useJudgedDay';
import { Dialog } from '@/ui/Dialog';
import { DialogButton } from '@/ui/DialogButton';

import styles from './TemplateButton.module.css';

type Props = {
  /** The models that a new currency starts with. */
  aircraft: string[];
  onChoose: (fields: SetRequirementFields) => void;
};

function TemplateDialog({ aircraft, onChoose, onClose }: Props & { onClose: () => void }) {
  const { today } = useJudgedDay();
  function choice(name: string, summary: string, fields: RequirementFields) {
    const isTagged = fields.category === 'tag';
    const choose = () => {
      // Closed first, so that the focus comes back to the set after the next dialog too.
      flushSync(onClose);
      onChoose({
        ...fields,
        aircraft: fields.kind === 'currency' && !isTagged ? aircraft : [],
        tag: isTagged ? name : null,
      });
    };
    return (
      <button key={name} type="button" onClick={choose}>
        <strong>{name}</strong> <span className="caption">{summary}</span>
      </button>
    );
  }

  return (
    <Dialog title="Add a requirement" wide onClose={onClose} onSubmit={onClose} action={null}>
      <p className="caption">{TEMPLATE_CAUTION}.</p>
      <div className={styles.kinds}>
        {REQUIREMENT_KINDS.map((kind) => (
          <div key={kind} role="group" aria-label={REQUIREMENT_KIND_LABELS[kind]}>
            <h3>{REQUIREMENT_KIND_LABELS[kind]}</h3>
            {templatesOf(kind).map((id) => {
              const { name, summary } = REQUIREMENT_TEMPLATES[id];
              return choice(
                name,
                summary,
                requirementFromTemplate(id, { today, birthMonth: null }),
              );
            })}
            {choice('Custom', 'Start from a blank one', customRequirement(kind, today))}
          </div>
        ))}
      </div>
    </Dialog>
  );
}

export function TemplateButton(props: Props) {
  return (
    <DialogButton
      icon={addOutline}
      dialog={(close) => <TemplateDialog {...props} onClose={close} />}
    >
      Add a requirement
    </DialogButton>
  );
}
